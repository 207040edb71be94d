import { displayedAlternativeCount, type Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCompleteSnapshot, useIsCompletingSnapshot } from '../../hooks/useSnapshot';
import { spacing } from '../../theme';
import { AppText, Notice, TextButton } from '../ui';
import { AlternativeCard } from './AlternativeCard';
import { AlternativesSkeleton } from './AlternativesSkeleton';
import { SectionHeading } from './SectionHeading';

interface Props {
  product: Product;
  /** The ones to display, filtered by the active profile. */
  alternatives: Product[];
  /** Unfiltered. Null until they have been downloaded. */
  storedAlternatives: Product[] | null;
}

export function AlternativesSection({ product, alternatives, storedAlternatives }: Props) {
  const { t } = useTranslation();
  const isLoading = useIsCompletingSnapshot(product.barcode);
  const startCompletion = useCompleteSnapshot();

  function renderContent() {
    if (product.categoryId === null) {
      return <AppText color="textSecondary">{t('product.alternatives.uncategorized')}</AppText>;
    }
    if (storedAlternatives === null && isLoading) return <AlternativesSkeleton />;
    if (storedAlternatives === null) {
      return (
        <Notice
          icon="cloud-offline-outline"
          color="textSecondary"
          message={t('product.alternatives.notLoaded')}
        >
          <TextButton
            label={t('common.retry')}
            onPress={() => startCompletion(product.barcode)}
            style={styles.retry}
          />
        </Notice>
      );
    }
    if (alternatives.length === 0) {
      const reason = storedAlternatives.length > 0 ? 'noneForProfile' : 'none';
      return <AppText color="textSecondary">{t(`product.alternatives.${reason}`)}</AppText>;
    }

    const wasFiltered = storedAlternatives
      .slice(0, displayedAlternativeCount)
      .some((stored) => !alternatives.includes(stored));
    return (
      <>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={styles.carousel}
          contentContainerStyle={styles.carouselContent}
        >
          {alternatives.map((alternative) => (
            <AlternativeCard key={alternative.barcode} product={product} alternative={alternative} />
          ))}
        </ScrollView>
        {wasFiltered && <AppText variant="secondary">{t('product.alternatives.filtered')}</AppText>}
      </>
    );
  }

  return (
    <View style={styles.section}>
      <SectionHeading title={t('product.alternatives.title')} />
      {renderContent()}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10, paddingVertical: 4 },
  retry: { alignSelf: 'flex-start', marginBottom: -10 },
  carousel: { marginHorizontal: -spacing.screen },
  carouselContent: { gap: 10, paddingHorizontal: spacing.screen },
});
