import { isProfileEmpty } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import { compareProducts, decideRecommendation } from '@pilas/core/comparison';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useActiveProfile } from '../../hooks/useAlerts';
import { useSettings } from '../../hooks/useSettings';
import { describeScore, getRuleName } from '../../i18n/describeProduct';
import { joinList } from '../../i18n/joinList';
import { AppText, Notice, Screen, ScreenHeader } from '../ui';
import { AdditivesCard } from './AdditivesCard';
import { BestMark } from './BestMark';
import { ComparisonCard } from './ComparisonCard';
import { ColumnNamesContext, ComparisonRow } from './ComparisonRow';
import {
  describeAlertCell,
  describeCountCell,
  describeNutrientBasis,
  describePresenceCell,
} from './describeCells';
import { describeRecommendation, getDistinctName } from './describeRecommendation';
import { NutrientsCard } from './NutrientsCard';
import { ProductColumns } from './ProductColumns';
import { ScoreCell } from './ScoreCell';
import { RecommendationNotice } from './RecommendationNotice';

export function ComparisonView({ products }: { products: Product[] }) {
  const { t } = useTranslation();
  const profile = useActiveProfile();
  const areAlertsOff = !isProfileEmpty(useSettings().healthProfile) && isProfileEmpty(profile);
  const comparison = useMemo(() => compareProducts(products, profile), [products, profile]);
  const recommendation = useMemo(() => decideRecommendation(products, profile), [products, profile]);
  const distinctBases = [...new Set(comparison.bases.map((basis) => describeNutrientBasis(t, basis)))];

  const header = (
    <>
      <ScreenHeader title={t('compare.title')} />
      <ProductColumns products={products} />
    </>
  );

  return (
    <Screen header={header}>
      <View style={styles.recommendation}>
        <RecommendationNotice {...describeRecommendation(t, recommendation, products)} />
      </View>
      {areAlertsOff && (
        <Notice
          icon="notifications-off"
          color="warning"
          title={t('product.alerts.offTitle')}
          message={t('compare.alertsOff')}
        />
      )}
      {comparison.hasMixedBases && (
        <Notice
          icon="information-circle"
          color="highlight"
          message={t('compare.mixedBases', { bases: joinList(t, distinctBases) })}
        />
      )}

      <ColumnNamesContext value={products.map((product) => getDistinctName(t, product, products))}>
        <ComparisonCard title={t('compare.sections.score')}>
          <ComparisonRow
            label={t('compare.sections.score')}
            isLabelHidden
            cells={products.map((product, index) => ({
              text: describeScore(t, product),
              isBest: comparison.scores[index]?.isBest,
              content: <ScoreCell product={product} columnCount={products.length} />,
            }))}
          />
        </ComparisonCard>

        {comparison.alerts.length > 0 && (
          <ComparisonCard title={t('compare.sections.alerts')} note={t('compare.alertsNote')}>
            {comparison.alerts.map(({ rule, cells }) => (
              <ComparisonRow
                key={`${rule.kind} ${rule.id}`}
                label={getRuleName(t, rule)}
                cells={cells.map((cell) => describeAlertCell(t, cell))}
              />
            ))}
          </ComparisonCard>
        )}

        <ComparisonCard title={t('product.seals.title')}>
          <ComparisonRow
            label={t('compare.total')}
            cells={comparison.sealCounts.map((cell) => describeCountCell(t, cell))}
          />
          {comparison.seals.map(({ seal, cells }) => (
            <ComparisonRow
              key={seal}
              label={t(`common.seals.${seal}`)}
              cells={cells.map((cell) => describePresenceCell(t, cell))}
            />
          ))}
        </ComparisonCard>

        <NutrientsCard comparison={comparison} />
        <AdditivesCard comparison={comparison} />
      </ColumnNamesContext>

      <View style={styles.legend}>
        <BestMark />
        <AppText variant="secondary" style={styles.legendText}>
          {t('compare.legend')}
        </AppText>
      </View>
      <AppText variant="secondary">{t('common.disclaimer')}</AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  recommendation: { paddingTop: 10 },
  legend: { flexDirection: 'row', gap: 8 },
  legendText: { flex: 1 },
});
