import { emergencyPhoneNumber as number } from '@pilas/core/assistant';
import { useTranslation } from 'react-i18next';
import { useAppContext } from '../../hooks/useAppContext';
import { Button, useSnackbar } from '../ui';

export function EmergencyCallButton() {
  const { t } = useTranslation();
  const { openUrl } = useAppContext().services;
  const showSnackbar = useSnackbar();

  function openDialer() {
    openUrl(`tel:${number}`).catch(() => showSnackbar({ message: t('assistant.callFailed', { number }) }));
  }

  return (
    <Button
      variant="danger"
      icon="call"
      label={t('assistant.callEmergencyLine', { number })}
      onPress={openDialer}
    />
  );
}
