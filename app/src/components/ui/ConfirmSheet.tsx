import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

interface Props {
  isOpen: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before an action that cannot be undone. Confirming also closes the sheet. */
export function ConfirmSheet({ message, confirmLabel, onConfirm, ...sheetProps }: Props) {
  const { t } = useTranslation();

  function confirmAndClose() {
    sheetProps.onClose();
    onConfirm();
  }

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button variant="danger" label={confirmLabel} onPress={confirmAndClose} />
          <Button variant="outline" label={t('common.cancel')} onPress={sheetProps.onClose} />
        </>
      }
    >
      <AppText color="textSecondary">{message}</AppText>
    </Sheet>
  );
}
