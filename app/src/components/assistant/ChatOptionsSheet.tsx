import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeleteChat } from '../../hooks/useChat';
import { AppText, Button, ListRow, Sheet } from '../ui';
import { PrivacyDetails } from './PrivacyDetails';

interface Props {
  barcode: string;
  hasMessages: boolean;
  isOpen: boolean;
  onClose: () => void;
}

export function ChatOptionsSheet({ barcode, hasMessages, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const deleteChat = useDeleteChat(barcode);
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    onClose();
    setIsConfirming(false);
  }

  if (isConfirming) {
    const buttons = (
      <>
        <Button
          variant="danger"
          label={t('assistant.options.deleteChat')}
          onPress={() => deleteChat(undefined, { onSuccess: closeSheet })}
        />
        <Button variant="outline" label={t('common.cancel')} onPress={() => setIsConfirming(false)} />
      </>
    );
    return (
      <Sheet isOpen={isOpen} title={t('assistant.options.deleteTitle')} onClose={closeSheet} footer={buttons}>
        <AppText color="textSecondary">{t('assistant.options.deleteMessage')}</AppText>
      </Sheet>
    );
  }

  return (
    <Sheet isOpen={isOpen} title={t('assistant.options.title')} onClose={closeSheet}>
      <PrivacyDetails />
      {hasMessages && (
        <ListRow
          icon="trash-outline"
          color="danger"
          title={t('assistant.options.deleteChat')}
          accessory={null}
          onPress={() => setIsConfirming(true)}
        />
      )}
    </Sheet>
  );
}
