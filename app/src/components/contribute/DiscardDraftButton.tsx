import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDraftActions } from '../../hooks/useDraftActions';
import type { Draft } from '../../storage/drafts';
import { Button, ConfirmSheet, IconButton } from '../ui';

interface Props {
  draft: Draft;
  hasLabel?: boolean;
  onDiscard?: () => void;
}

export function DiscardDraftButton({ draft, hasLabel, onDiscard }: Props) {
  const { t } = useTranslation();
  const { discardDraft } = useDraftActions(draft);
  const [isConfirming, setIsConfirming] = useState(false);
  const buttonProps = { label: t('contribute.actions.discard'), onPress: () => setIsConfirming(true) };

  return (
    <>
      {hasLabel ? (
        <Button {...buttonProps} />
      ) : (
        <IconButton {...buttonProps} icon="trash-outline" color="textSecondary" />
      )}
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('contribute.discard.title')}
        message={t('contribute.discard.message')}
        confirmLabel={t('contribute.discard.confirm')}
        onClose={() => setIsConfirming(false)}
        onConfirm={() => {
          discardDraft();
          onDiscard?.();
        }}
      />
    </>
  );
}
