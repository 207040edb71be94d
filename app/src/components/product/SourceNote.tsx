import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { AppText } from '../ui';

export function SourceNote({ product: { source, attribution, updatedAt } }: { product: Product }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // The community can complete an imported product, which then credits both.
  const sentences = [
    attribution && t(`product.source.${attribution}`),
    (source === 'community' || !attribution) && t(`product.source.${source}`),
    t('product.source.updatedAt', { date: formatDate(updatedAt) }),
  ];

  return (
    <View style={styles.note}>
      <AppText variant="secondary">{sentences.filter(Boolean).join(' ')}</AppText>
      <AppText variant="secondary">{t('common.disclaimer')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ note: { gap: 8 } });
