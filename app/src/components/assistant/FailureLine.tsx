import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionError, hasErrorCode } from '../../services/apiClient';
import { AppText, Chip } from '../ui';

interface Props {
  error: Error | null;
  /** Absent while another question is in flight. */
  onRetry?: () => void;
}

const translatedCodes = [
  'installLimitReached',
  'addressLimitReached',
  'serviceLimitReached',
  'rateLimited',
  'assistantNotConfigured',
  'assistantTimeout',
  'assistantFailed',
  'productNotFound',
] as const;

function describeFailure(t: TFunction, error: Error | null): string {
  if (error instanceof ConnectionError) return t('common.noConnection');
  return t(`assistant.failures.${translatedCodes.find((code) => hasErrorCode(error, code)) ?? 'unanswered'}`);
}

export function FailureLine({ error, onRetry }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.container}>
      <AppText variant="secondary" color="danger" style={styles.message}>
        {describeFailure(t, error)}
      </AppText>
      {onRetry && <Chip icon="refresh" label={t('common.retry')} onPress={onRetry} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'flex-end', marginLeft: 40, marginTop: -4 },
  message: { textAlign: 'right' },
});
