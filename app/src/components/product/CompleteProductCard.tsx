import type { Product } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRootNavigation } from '../../navigation/routes';
import { SceneArt } from '../illustrations/SceneArt';
import { AppText, Button, Card } from '../ui';
import { useProductLayout } from '../../hooks/useProductLayout';

export function CompleteProductCard({ product: { barcode, scoreResult } }: { product: Product }) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { isCompact, hasLargeText } = useProductLayout();
  const showsGraphics = !isCompact && !hasLargeText;
  const reason = scoreResult.status === 'scored' ? 'provisional' : scoreResult.status;

  return (
    <Card>
      <View style={styles.row}>
        {showsGraphics && <SceneArt name="labelPhotos" size={76} />}
        <View style={styles.text}>
          <AppText variant="label">{t(`product.complete.${reason}Title`)}</AppText>
          <AppText variant="secondary">{t(`product.complete.${reason}Message`)}</AppText>
        </View>
      </View>
      <Button
        variant="highlight"
        icon={showsGraphics ? 'camera-outline' : undefined}
        label={t('product.complete.action')}
        onPress={() => navigation.navigate('Contribute', { barcode, mode: 'complete' })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  text: { flex: 1, gap: 2 },
});
