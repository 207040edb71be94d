import type { AdditiveRisk } from '@pilas/core/additives';
import { useTranslation } from 'react-i18next';
import type { TextColor } from '../../theme';
import { Badge } from '../ui';

export const riskColors: Record<AdditiveRisk, TextColor> = {
  high: 'danger',
  moderate: 'warning',
  limited: 'highlight',
  none: 'selected',
  notAssessed: 'textSecondary',
};

export function AdditiveRiskBadge({ risk }: { risk: AdditiveRisk }) {
  const { t } = useTranslation();
  return <Badge label={t(`product.additives.risks.${risk}`)} color={riskColors[risk]} />;
}
