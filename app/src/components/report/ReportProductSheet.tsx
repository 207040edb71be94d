import { productReportReasons } from '@pilas/core/api';
import { useTranslation } from 'react-i18next';
import { ReportSheet } from './ReportSheet';

interface Props {
  barcode: string;
  isOpen: boolean;
  onClose: () => void;
}

export function ReportProductSheet({ barcode, ...sheetProps }: Props) {
  const { t } = useTranslation();
  return (
    <ReportSheet
      key={barcode}
      {...sheetProps}
      title={t('report.productTitle')}
      reasons={productReportReasons.map((value) => ({ value, label: t(`report.productReasons.${value}`) }))}
      buildRequest={(reason, note) => ({ kind: 'product', barcode, reason, note })}
    />
  );
}
