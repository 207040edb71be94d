import { photoSteps, type PhotoStep } from '@pilas/core/contribution';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Draft } from '../../storage/drafts';
import { defineStyles, radii } from '../../theme';
import { AppText, Icon, Touchable, type IconName } from '../ui';
import { DraftPhoto } from './DraftPhoto';

interface Props {
  photos: Draft['photos'];
  selectedStep: PhotoStep | null;
  onSelect: (step: PhotoStep) => void;
  isDisabled?: boolean;
}

const stepIcons: Record<PhotoStep, IconName> = {
  front: 'cube-outline',
  nutrition: 'grid-outline',
  ingredients: 'list-outline',
};

export function PhotoTabs({ photos, selectedStep, onSelect, isDisabled }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="tablist" style={styles.tabs}>
      {photoSteps.map((step) => {
        const label = t(`contribute.steps.${step}.tab`);
        const isSelected = step === selectedStep;
        return (
          <Touchable
            key={step}
            role="tab"
            aria-selected={isSelected}
            aria-label={photos[step] ? t('contribute.capture.takenTab', { step: label }) : label}
            disabled={isDisabled}
            onPress={() => onSelect(step)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <View style={styles.thumbnail}>
              <Icon name={stepIcons[step]} color={isSelected ? 'selected' : 'textSecondary'} />
              <DraftPhoto fileName={photos[step]} />
            </View>
            <AppText
              variant="secondary"
              color={isSelected ? 'selected' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.1}
              isCentered
            >
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  tabs: { flexDirection: 'row', gap: 6 },
  tab: {
    flex: 1,
    gap: 2,
    padding: 2,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.surfaceRaised,
  },
  selectedTab: { borderColor: colors.selected },
  thumbnail: {
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 12,
  },
}));
