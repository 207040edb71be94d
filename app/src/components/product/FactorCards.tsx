import type { Product } from '@pilas/core/api';
import { groupFactors, type ScoredResult } from '@pilas/core/explanation';
import type { Portion } from '@pilas/core/portions';
import type { Factor } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../hooks/useLocale';
import { Card } from '../ui';
import { describeFactor } from './describeFactor';
import { describePortion } from './describeNutrient';
import { FactorRow } from './FactorRow';
import { SectionHeading } from './SectionHeading';

interface Props {
  product: Product;
  result: ScoredResult;
  portion: Portion;
}

export function FactorCards({ product, result, portion }: Props) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const { penalties, bonuses, neutral, unknownKeys } = groupFactors(result);

  const renderFactor = (factor: Factor) => (
    <FactorRow
      key={factor.key}
      factorKey={factor.key}
      factor={factor}
      {...describeFactor(t, formatters, product, factor, portion)}
    />
  );
  const unknownRows = unknownKeys.map((key) => (
    <FactorRow key={key} factorKey={key} description={t('common.unknown')} />
  ));
  const note = describePortion(t, formatters, portion);
  const groups = [
    { title: t('product.breakdown.penalties'), note, rows: penalties.map(renderFactor) },
    { title: t('product.breakdown.bonuses'), note, rows: bonuses.map(renderFactor) },
    { title: t('product.breakdown.neutral'), note, rows: neutral.map(renderFactor) },
    { title: t('product.breakdown.unknown'), rows: unknownRows },
  ];

  return groups
    .filter(({ rows }) => rows.length > 0)
    .map(({ rows, ...heading }) => (
      <Card key={heading.title}>
        <SectionHeading {...heading} />
        {rows}
      </Card>
    ));
}
