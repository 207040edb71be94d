import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button } from '../ui';

export function NextPageError({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText role="alert" color="textSecondary" isCentered>
        {t('search.nextPageFailed')}
      </AppText>
      <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', gap: 10, paddingVertical: 8 } });
