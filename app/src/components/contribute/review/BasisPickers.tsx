import type { DraftFormValues } from '@pilas/core/contribution';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SegmentedPicker } from '../../ui';

/** States what the typed amounts refer to. Changing it keeps them as typed. */
export function BasisPickers({ values }: { values: DraftFormValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<DraftFormValues>();
  const { fontScale } = useWindowDimensions();
  const unit = values.isLiquid ? 'ml' : 'g';
  return (
    <View style={styles.pickers}>
      <View style={[styles.basis, { flexBasis: 204 * fontScale }]}>
        <SegmentedPicker
          label={t('contribute.review.basis')}
          options={[
            { value: 'per100', label: t('contribute.review.per100', { unit }) },
            { value: 'perServing', label: t('contribute.review.perServing') },
          ]}
          value={values.basis}
          onChange={(basis) => setValue('basis', basis)}
        />
      </View>
      <View style={styles.unit}>
        <SegmentedPicker
          label={t('contribute.review.measure')}
          options={[
            { value: 'g', label: 'g' },
            { value: 'ml', label: 'ml' },
          ]}
          value={unit}
          onChange={(selectedUnit) => setValue('isLiquid', selectedUnit === 'ml')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  basis: { flexGrow: 10, flexShrink: 1 },
  unit: { flexGrow: 1, flexBasis: 96 },
});
