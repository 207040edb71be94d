import {
  convertToLabelUnit,
  findPlausibilityWarnings,
  getFormUnit,
  labelUnits,
  readFormAmounts,
  type DraftFormValues,
  type ServingColumn,
} from '@pilas/core/contribution';
import { nutrientKeys, type NutrientKey } from '@pilas/core/nutrients';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../../hooks/useLocale';
import { AppText, Card } from '../../ui';
import { AmountRow } from './AmountRow';
import { BasisPickers } from './BasisPickers';
import { LabelOptions } from './LabelOptions';

interface Props {
  values: DraftFormValues;
  servingColumn: ServingColumn | null;
}

/** The rows have the order and the units of a Colombian label. */
export function NutritionTable({ values, servingColumn }: Props) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const amounts = readFormAmounts(values);
  const isPerServing = values.basis === 'perServing';
  // The serving column is a cross-check only for amounts that were copied from the other column.
  const warnings = findPlausibilityWarnings(amounts, isPerServing ? null : servingColumn);
  const basis = values.isLiquid ? t('common.per100ml') : t('common.per100g');

  function describeWarning(key: NutrientKey) {
    const warning = warnings.find(({ field }) => field === key);
    if (!warning) return undefined;
    const amount = formatNumber(warning.referenceAmount);
    return t(`contribute.warnings.${warning.code}`, { amount, unit: labelUnits[key], basis });
  }

  function describeConversion(key: NutrientKey) {
    const storedAmount = amounts[key];
    const isConverted = isPerServing || getFormUnit(key, values) !== labelUnits[key];
    if (storedAmount === null || !isConverted) return undefined;
    const amount = formatNumber(convertToLabelUnit(key, storedAmount));
    const isSalt = getFormUnit(key, values) === 'saltG';
    return t(`contribute.review.${isSalt ? 'convertedSalt' : 'converted'}`, {
      amount,
      unit: labelUnits[key],
      basis,
    });
  }

  return (
    <Card>
      <View>
        <AppText role="heading" variant="heading">
          {t('contribute.review.table')}
        </AppText>
        <AppText variant="secondary">{t('contribute.review.tableHint')}</AppText>
      </View>
      <BasisPickers values={values} />
      <View>
        <AmountRow
          name="servingSize"
          nextName="nutrients.energyKcal"
          label={t(`contribute.review.servingSizes.${values.preparation}`)}
          unit={values.isLiquid ? 'ml' : 'g'}
        />
        {nutrientKeys.map((key, index) => {
          const unit = getFormUnit(key, values);
          const nextKey = nutrientKeys[index + 1];
          return (
            <AmountRow
              key={key}
              name={`nutrients.${key}`}
              nextName={nextKey && `nutrients.${nextKey}`}
              label={unit === 'saltG' ? t('contribute.review.salt') : t(`common.nutrients.${key}`)}
              unit={unit === 'saltG' ? 'g' : unit}
              warning={describeWarning(key)}
              hint={describeConversion(key)}
            />
          );
        })}
      </View>
      <LabelOptions values={values} />
    </Card>
  );
}
