import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClearHistory } from '../../hooks/useHistoryDeletion';
import { AppText, ConfirmSheet, IconButton, ScreenHeader, Touchable } from '../ui';

interface Props {
  /** Undefined outside selection mode. */
  selectedCount: number | undefined;
  onEndSelection: () => void;
}

export function HistoryHeader({ selectedCount, onEndSelection }: Props) {
  const { t } = useTranslation();
  const clearHistory = useClearHistory();
  const [isConfirmationOpen, setIsConfirmationOpen] = useState(false);

  if (selectedCount !== undefined) {
    const title =
      selectedCount === 0
        ? t('history.selection.title')
        : t('history.selection.count', { count: selectedCount });
    return (
      <ScreenHeader isTab title={title}>
        <IconButton icon="close" label={t('common.cancel')} onPress={onEndSelection} />
      </ScreenHeader>
    );
  }

  return (
    <>
      <ScreenHeader isTab title={t('common.tabs.History')}>
        <Touchable onPress={() => setIsConfirmationOpen(true)} style={styles.clearButton}>
          <AppText variant="label" color="primary" maxFontSizeMultiplier={1.3}>
            {t('history.clearAll')}
          </AppText>
        </Touchable>
      </ScreenHeader>
      <ConfirmSheet
        isOpen={isConfirmationOpen}
        title={t('history.clearConfirmation.title')}
        message={t('history.clearConfirmation.message')}
        confirmLabel={t('history.clearConfirmation.action')}
        onConfirm={clearHistory}
        onClose={() => setIsConfirmationOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ clearButton: { justifyContent: 'center' } });
