import type { Product } from '@pilas/core/api';
import { nutrientKeys } from '@pilas/core/nutrients';
import { listPortions, type Portion } from '@pilas/core/portions';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { AppText, ListRow, SegmentedPicker, Sheet } from '../ui';
import { FactorCards } from './FactorCards';
import { describeBasis, formatQuantity } from '../../i18n/formatAmounts';
import { NutritionTable } from './NutritionTable';

/** The portion switch with the score's factors, or with the known nutrients when there is no score. */
export function Breakdown({ product }: { product: Product }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const [portionKind, setPortionKind] = useState<Portion['kind']>('per100');
  const [isTableOpen, setIsTableOpen] = useState(false);
  const { scoreResult, nutrients } = product;
  if (nutrientKeys.every((key) => nutrients[key] === null)) return null;

  const portions = listPortions(product);
  const portion = portions.find(({ kind }) => kind === portionKind) ?? portions[0];
  const options = portions.map(({ kind, ...quantity }) => ({
    value: kind,
    label: kind === 'per100' ? formatQuantity(formatters, quantity) : t(`product.portions.${kind}`),
  }));

  return (
    <>
      {portions.length > 1 && (
        <SegmentedPicker
          label={t('product.portions.label')}
          options={options}
          value={portion.kind}
          onChange={setPortionKind}
        />
      )}
      {portion.kind !== 'per100' && scoreResult.status === 'scored' && (
        <AppText variant="secondary">
          {t('product.portions.unchanged', { basis: describeBasis(t, product.isLiquid) })}
        </AppText>
      )}
      {product.preparation === 'prepared' && (
        <AppText variant="secondary">{t('product.portions.prepared')}</AppText>
      )}
      {scoreResult.status === 'scored' ? (
        <>
          <FactorCards product={product} result={scoreResult} portion={portion} />
          <ListRow
            icon="list-outline"
            title={t('product.breakdown.nutritionTable')}
            onPress={() => setIsTableOpen(true)}
          />
          <Sheet
            isOpen={isTableOpen}
            title={t('product.breakdown.nutritionTable')}
            onClose={() => setIsTableOpen(false)}
          >
            <NutritionTable nutrients={nutrients} portion={portion} />
          </Sheet>
        </>
      ) : (
        <NutritionTable
          title={t('product.breakdown.nutritionTable')}
          nutrients={nutrients}
          portion={portion}
        />
      )}
    </>
  );
}
