import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../../hooks/useDraftActions';
import { useSettings, useUpdateSettings } from '../../../hooks/useSettings';
import type { Draft } from '../../../storage/drafts';
import { Button } from '../../ui';
import { ConsentSheet } from './ConsentSheet';

/** Asks for consent before this install's first upload. */
export function SubmitPhotosButton({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { photoConsentAccepted } = useSettings();
  const updateSettings = useUpdateSettings();
  const { sendPhotos } = useDraftActions(draft);
  const [isAskingConsent, setIsAskingConsent] = useState(false);

  function acceptAndSend() {
    setIsAskingConsent(false);
    updateSettings({ photoConsentAccepted: true });
    sendPhotos();
  }

  return (
    <>
      <Button
        label={t('contribute.capture.submit')}
        onPress={photoConsentAccepted ? sendPhotos : () => setIsAskingConsent(true)}
      />
      <ConsentSheet
        isOpen={isAskingConsent}
        onAccept={acceptAndSend}
        onClose={() => setIsAskingConsent(false)}
      />
    </>
  );
}
