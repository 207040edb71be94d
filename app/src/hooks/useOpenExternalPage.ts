import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui';
import { useAppContext } from './useAppContext';

/** Returns a function that opens `url` outside the app, and shows a message when no app can open it. */
export function useOpenExternalPage(): (url: string) => void {
  const { services } = useAppContext();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return (url) => {
    services.openUrl(url).catch(() => showSnackbar({ message: t('settings.linkFailed') }));
  };
}
