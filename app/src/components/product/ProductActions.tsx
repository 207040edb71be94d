import type { Product } from '@pilas/core/api';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useOpenAssistant } from '../../hooks/useOpenAssistant';
import { useRootNavigation } from '../../navigation/routes';
import { ReportProductSheet } from '../report/ReportProductSheet';
import { Button, TextButton } from '../ui';
import { CompareSheet } from './CompareSheet';

export function ProductActions({ barcode, alternatives }: { barcode: string; alternatives: Product[] }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openAssistant = useOpenAssistant(barcode);
  const [openSheet, setOpenSheet] = useState<'compare' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <View style={styles.actions}>
      <Button icon="sparkles" label={t('product.actions.askAssistant')} onPress={openAssistant} />
      <Button
        variant="outline"
        icon="git-compare-outline"
        label={t('product.actions.compare')}
        onPress={() => setOpenSheet('compare')}
      />
      <View style={styles.links}>
        <TextButton
          variant="secondary"
          label={t('common.howWeCalculate')}
          onPress={() => navigation.navigate('Methodology')}
        />
        <TextButton
          variant="secondary"
          label={t('product.actions.report')}
          onPress={() => setOpenSheet('report')}
        />
      </View>
      <CompareSheet
        barcode={barcode}
        alternatives={alternatives}
        isOpen={openSheet === 'compare'}
        onClose={closeSheet}
      />
      <ReportProductSheet barcode={barcode} isOpen={openSheet === 'report'} onClose={closeSheet} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: 10, marginBottom: -10 },
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16 },
});
