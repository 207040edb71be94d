import { useTranslation } from 'react-i18next';
import { ConnectionError } from '../../services/apiClient';
import { Button, StateView } from '../ui';

export function SearchError({ error, onRetry }: { error: Error; onRetry: () => void }) {
  const { t } = useTranslation();
  const isOffline = error instanceof ConnectionError;
  return (
    <StateView
      scene={isOffline ? 'offline' : 'error'}
      title={t(isOffline ? 'common.noConnection' : 'search.failed.title')}
      message={t(isOffline ? 'search.offline' : 'search.failed.message')}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </StateView>
  );
}
