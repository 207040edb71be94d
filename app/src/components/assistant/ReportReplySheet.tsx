import { replyReportReasons } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from '../report/ReportSheet';

interface Props {
  barcode: string;
  /** Only the reply is sent, never the question. */
  reply: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportReplySheet({ barcode, reply, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <ReportSheet
      key={reply}
      {...sheetProps}
      title={t('assistant.report.title')}
      reasons={replyReportReasons.map((value) => ({ value, label: t(`assistant.report.reasons.${value}`) }))}
      buildRequest={(reason, note) => ({ kind: 'assistantReply', barcode, reply, reason, note })}
    />
  );
}
