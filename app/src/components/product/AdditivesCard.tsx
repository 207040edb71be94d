import type { Product } from '@pilas/core/api';
import { listAdditivesByRisk } from '@pilas/core/explanation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider, TextButton } from '../ui';
import { AdditiveRow } from './AdditiveRow';
import { SectionHeading } from './SectionHeading';

interface Props {
  product: Product;
  onOpenAdditive: (code: string) => void;
}

/** A longer list is collapsed to this many rows, plus every other additive whose risk is not "none". */
const collapsedRowCount = 4;

export function AdditivesCard({ product: { additiveCodes, scoreDetails }, onOpenAdditive }: Props) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isListUsable = !scoreDetails.isProvisional;
  const additives = listAdditivesByRisk(additiveCodes);
  const visibleAdditives = additives.filter(
    ({ risk }, index) => isExpanded || index < collapsedRowCount || risk !== 'none',
  );

  return (
    <Card style={styles.card}>
      <SectionHeading title={t('product.additives.title')} />
      {visibleAdditives.map((additive) => (
        <View key={additive.code} style={styles.card}>
          <Divider />
          <AdditiveRow additive={additive} onPress={() => onOpenAdditive(additive.code)} />
        </View>
      ))}
      {visibleAdditives.length < additives.length && (
        <>
          <Divider />
          <TextButton
            label={t('product.additives.showAll', { count: additives.length })}
            onPress={() => setIsExpanded(true)}
            style={styles.showAll}
          />
        </>
      )}
      {additiveCodes.length === 0 && (
        <AppText color="textSecondary">
          {t(isListUsable ? 'product.additives.none' : 'product.additives.unknown')}
        </AppText>
      )}
      {additiveCodes.length > 0 && !isListUsable && (
        <AppText variant="secondary" color="highlight">
          {t('product.additives.partial')}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 9 }, showAll: { marginVertical: -8 } });
