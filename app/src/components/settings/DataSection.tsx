import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteLocalData } from '../../hooks/useDeleteLocalData';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { ConfirmSheet, ListRow, ToggleRow, useSnackbar } from '../ui';
import { Section } from './Section';

export function DataSection() {
  const { t } = useTranslation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const showSnackbar = useSnackbar();
  const deletion = useDeleteLocalData();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteLocalData() {
    deletion.mutate(undefined, {
      onSuccess: () => showSnackbar({ message: t('settings.deletion.done') }),
      onError: () =>
        showSnackbar({
          message: t('settings.deletion.filesRemain'),
          action: { label: t('common.retry'), onPress: deleteLocalData },
        }),
    });
  }

  return (
    <Section title={t('settings.sections.data')}>
      <ToggleRow
        icon="sparkles-outline"
        title={t('settings.shareProfile.title')}
        description={t('settings.shareProfile.description')}
        isOn={settings.sharesProfileWithAssistant}
        onChange={(sharesProfileWithAssistant) => updateSettings({ sharesProfileWithAssistant })}
      />
      <ListRow
        icon="trash-outline"
        color="danger"
        title={t('settings.deletion.action')}
        accessory={null}
        disabled={deletion.isPending}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('settings.deletion.title')}
        message={t('settings.deletion.message')}
        confirmLabel={t('settings.deletion.confirm')}
        onConfirm={deleteLocalData}
        onClose={() => setIsConfirming(false)}
      />
    </Section>
  );
}
