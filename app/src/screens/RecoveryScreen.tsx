import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button, Screen, StateView } from '../components/ui';

/** Replaces the app after a render error or a failed SQLite operation. Its action remounts the app. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Screen>
      <StateView scene="error" title={t('common.recovery.title')} message={t('common.recovery.message')}>
        <Button label={t('common.recovery.action')} icon="refresh" onPress={() => resetErrorBoundary()} />
      </StateView>
    </Screen>
  );
}
