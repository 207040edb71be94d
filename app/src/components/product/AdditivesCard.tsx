import type { Product } from '@pilas/core/api';
import { listAdditivesByRisk } from '@pilas/core/explanation';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Card, Divider } from '../ui';
import { AdditiveRow } from './AdditiveRow';
import { SectionHeading } from './SectionHeading';

interface Props {
  product: Product;
  onOpenAdditive: (code: string) => void;
}

export function AdditivesCard({ product: { additiveCodes, scoreDetails }, onOpenAdditive }: Props) {
  const { t } = useTranslation();
  const isListUsable = !scoreDetails.isProvisional;

  return (
    <Card style={styles.card}>
      <SectionHeading title={t('product.additives.title')} />
      {listAdditivesByRisk(additiveCodes).map((additive) => (
        <View key={additive.code} style={styles.card}>
          <Divider />
          <AdditiveRow additive={additive} onPress={() => onOpenAdditive(additive.code)} />
        </View>
      ))}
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

const styles = StyleSheet.create({ card: { gap: 9 } });
