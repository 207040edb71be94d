import { parentCategories } from '@pilas/core/categories';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../hooks/useLocale';
import { defineStyles, radii, spacing } from '../../theme';
import { CategoryArt } from '../illustrations/CategoryArt';
import { AppText, SectionLabel, Touchable, useBottomInset } from '../ui';

/** Fits the longest word of a category name at the default font scale. */
const minTileWidth = 128;

export function CategoryGrid({ onSelect }: { onSelect: (categoryId: string) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const language = useLanguage();
  const bottomInset = useBottomInset();
  const { fontScale } = useWindowDimensions();

  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.screen }]}
    >
      <SectionLabel>{t('search.browse')}</SectionLabel>
      <View style={styles.grid}>
        {parentCategories.map(({ id, name, illustration }) => (
          <Touchable
            key={id}
            onPress={() => onSelect(id)}
            style={[styles.tile, { minWidth: minTileWidth * Math.min(fontScale, 2) }]}
          >
            <View style={styles.illustration}>
              <CategoryArt name={illustration} size={44} />
            </View>
            <AppText variant="label" isCentered>
              {name[language]}
            </AppText>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { gap: 10, paddingHorizontal: spacing.screen, paddingTop: spacing.gap },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexBasis: '40%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 8,
    paddingVertical: 12,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  illustration: { padding: 10, borderRadius: radii.round, backgroundColor: colors.surfaceRaised },
}));
