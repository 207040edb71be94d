import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface Props {
  title?: string;
  /** A tab has a large title and no back button. */
  isTab?: boolean;
  /** Replaces going back one route. */
  onBack?: () => void;
  /** Controls at the trailing edge. */
  children?: ReactNode;
}

export function ScreenHeader({ title, isTab, onBack, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      {!isTab && (
        <IconButton icon="chevron-back" label={t('common.back')} onPress={onBack ?? navigation.goBack} />
      )}
      <View style={styles.title}>
        {title && (
          <AppText
            role="heading"
            variant={isTab ? 'display' : 'title'}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.screen,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
