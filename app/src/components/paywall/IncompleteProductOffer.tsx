import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, TextButton } from '../ui';

export function IncompleteProductOffer({ onAccept }: { onAccept: () => void }) {
  const { t } = useTranslation();
  return (
    <Notice
      icon="camera-outline"
      color="warning"
      title={t('paywall.incomplete.title')}
      message={t('paywall.incomplete.message')}
    >
      <TextButton label={t('paywall.incomplete.action')} onPress={onAccept} style={styles.action} />
    </Notice>
  );
}

const styles = StyleSheet.create({ action: { alignSelf: 'flex-start', marginBottom: -10 } });
