import type { DraftFormValues } from '@pilas/core/contribution';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Chip } from '../../ui';

/** The variants of imported labels, powders and concentrates. */
export function LabelOptions({ values }: { values: DraftFormValues }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext<DraftFormValues>();
  const usesKilojoules = values.energyUnit === 'kJ';
  const usesSalt = values.sodiumUnit === 'saltG';
  const isPrepared = values.preparation === 'prepared';

  return (
    <View>
      <AppText variant="secondary">{t('contribute.review.labelOptions')}</AppText>
      <View style={styles.chips}>
        <Chip
          role="checkbox"
          label={t('contribute.review.usesKilojoules')}
          isSelected={usesKilojoules}
          onPress={() => setValue('energyUnit', usesKilojoules ? 'kcal' : 'kJ')}
        />
        <Chip
          role="checkbox"
          label={t('contribute.review.usesSalt')}
          isSelected={usesSalt}
          onPress={() => setValue('sodiumUnit', usesSalt ? 'mg' : 'saltG')}
        />
        <Chip
          role="checkbox"
          label={t('contribute.review.isPrepared')}
          isSelected={isPrepared}
          onPress={() => setValue('preparation', isPrepared ? 'asSold' : 'prepared')}
        />
      </View>
      {isPrepared && <AppText variant="secondary">{t('contribute.review.preparedHint')}</AppText>}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
