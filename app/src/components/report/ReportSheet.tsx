import { maxReportNoteLength, reportResponseSchema, type ReportRequest } from '@pilas/core/api';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppContext } from '../../hooks/useAppContext';
import { ApiError } from '../../services/apiClient';
import { AppText, Button, Chip, Notice, Sheet, StateView, TextField } from '../ui';

interface Props<Reason extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  reasons: { value: Reason; label: string }[];
  buildRequest: (reason: Reason, note: string | undefined) => ReportRequest;
}

/** Closing the sheet keeps an unsent reason and note. Give it a `key` for each reported item. */
export function ReportSheet<Reason extends string>(props: Props<Reason>) {
  const { isOpen, onClose, title, reasons, buildRequest } = props;
  const { t } = useTranslation();
  const { api } = useAppContext();
  const [reason, setReason] = useState<Reason | null>(null);
  const [note, setNote] = useState('');
  const report = useMutation({
    mutationFn: (request: ReportRequest) => api.postJson('/reports', request, reportResponseSchema),
    onSuccess: () => {
      setReason(null);
      setNote('');
    },
  });

  function sendReport() {
    // A failure notice and the keyboard together would cover the form.
    Keyboard.dismiss();
    if (reason) report.mutate(buildRequest(reason, note.trim() || undefined));
  }

  function closeSheet() {
    onClose();
    if (!report.isPending) report.reset();
  }

  if (report.isSuccess) {
    const doneButton = <Button label={t('report.done')} onPress={closeSheet} />;
    return (
      <Sheet isOpen={isOpen} title={title} onClose={closeSheet} footer={doneButton}>
        <StateView scene="submitted" title={t('report.thanksTitle')} message={t('report.thanksMessage')} />
      </Sheet>
    );
  }

  const isLimitReached = report.error instanceof ApiError && report.error.status === 429;
  const footer = (
    <>
      {report.isError && (
        <Notice
          icon="alert-circle"
          color="danger"
          message={isLimitReached ? t('report.limitReached') : t('report.failed')}
        />
      )}
      <Button
        label={t('report.send')}
        isDisabled={reason === null}
        isBusy={report.isPending}
        onPress={sendReport}
      />
    </>
  );

  return (
    <Sheet isOpen={isOpen} title={title} onClose={closeSheet} footer={footer}>
      <AppText variant="secondary">{t('report.question')}</AppText>
      <View role="radiogroup" aria-label={t('report.question')} style={styles.reasons}>
        {reasons.map(({ value, label }) => (
          <Chip
            key={value}
            role="radio"
            label={label}
            color={value === reason ? 'selected' : 'text'}
            isSelected={value === reason}
            onPress={() => setReason(value)}
          />
        ))}
      </View>
      <TextField
        multiline
        label={t('report.note')}
        hint={t('report.noteHint')}
        maxLength={maxReportNoteLength}
        value={note}
        onChangeText={setNote}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  reasons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 4 },
});
