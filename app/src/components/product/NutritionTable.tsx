import { nutrientKeys, type NutrientAmounts, type NutrientKey } from '@pilas/core/nutrients';
import { scaleToPortion, type Portion } from '@pilas/core/portions';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../hooks/useLocale';
import { defineStyles } from '../../theme';
import { AppText, Card } from '../ui';
import { describeEquivalent, describePortion } from './describeNutrient';
import { formatPortionAmount } from '../../i18n/formatAmounts';
import { SectionHeading } from './SectionHeading';

interface Props {
  title?: string;
  nutrients: NutrientAmounts;
  portion: Portion;
}

/** The rows that a label indents below their total. */
const indentedNutrients: NutrientKey[] = ['satFatG', 'transFatG', 'fiberG', 'sugarsG', 'addedSugarsG'];

export function NutritionTable({ title, nutrients, portion }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const formatters = useFormatters();

  return (
    <Card style={styles.card}>
      <SectionHeading
        title={title ?? t('product.portions.label')}
        note={describePortion(t, formatters, portion)}
      />
      {nutrientKeys.map((key) => {
        const amountPer100 = nutrients[key];
        const amount = amountPer100 === null ? null : scaleToPortion(amountPer100, portion);
        const equivalent = amount === null ? null : describeEquivalent(t, formatters, key, amount);
        return (
          <View
            key={key}
            accessible
            style={[styles.row, indentedNutrients.includes(key) && styles.indentedRow]}
          >
            <View style={styles.name}>
              <AppText>{t(`common.nutrients.${key}`)}</AppText>
              {equivalent && <AppText variant="secondary">{equivalent}</AppText>}
            </View>
            {amount === null ? (
              <AppText variant="secondary">{t('common.unknown')}</AppText>
            ) : (
              <AppText variant="number">{formatPortionAmount(formatters, key, amount)}</AppText>
            )}
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: { gap: 9 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 9,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  indentedRow: { paddingLeft: 14 },
  name: { flexShrink: 1 },
}));
