import { resolveAdditive } from '@pilas/core/explanation';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../hooks/useLocale';
import { AppText, Card, Divider, Sheet } from '../ui';
import { riskColors } from './AdditiveRiskBadge';
import { describeAdditive } from './describeAdditive';
import { MethodologyButton } from './MethodologyButton';

interface Props {
  code: string;
  isOpen: boolean;
  onClose: () => void;
}

export function AdditiveSheet({ code, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const language = useLanguage();
  const additive = resolveAdditive(code);
  const { name, subtitle } = describeAdditive(t, language, additive);
  const evidence = additive.entry?.evidence;

  return (
    <Sheet isOpen={isOpen} title={name} onClose={onClose}>
      <AppText variant="number" color="textSecondary">
        {subtitle}
      </AppText>
      <Card>
        <AppText variant="heading" color={riskColors[additive.risk]}>
          {t(`product.additives.riskTitles.${additive.risk}`)}
        </AppText>
        <AppText>{evidence?.explanation[language] ?? t('product.additives.notAssessed')}</AppText>
        {evidence && (
          <>
            <Divider />
            <AppText variant="secondary">
              {t('product.additives.source', { source: evidence.source })}
            </AppText>
          </>
        )}
      </Card>
      {evidence && <AppText variant="secondary">{t('product.additives.editorialNote')}</AppText>}
      <MethodologyButton section="additives" onCloseSheet={onClose} />
    </Sheet>
  );
}
