import type { Product } from '@pilas/core/api';
import { sealTypes } from '@pilas/core/scoring';
import { useTranslation } from 'react-i18next';
import { AppText, Notice, Sheet } from '../ui';
import { describeBasis } from '../../i18n/formatAmounts';
import { MethodologyButton } from './MethodologyButton';
import { SealExplanation } from './SealExplanation';

interface Props {
  product: Product;
  isOpen: boolean;
  onClose: () => void;
}

export function SealSheet({ product, isOpen, onClose }: Props) {
  const { t } = useTranslation();
  const { seals, unknownSeals } = product.scoreResult;
  const { sealExemption } = product.scoreDetails;
  const sortedSeals = [...new Set([...seals, ...unknownSeals, ...sealTypes])];

  return (
    <Sheet isOpen={isOpen} title={t('product.seals.title')} onClose={onClose}>
      {sealExemption ? (
        <>
          <AppText>{t(`product.seals.exemptions.${sealExemption}`)}</AppText>
          <Notice icon="information-circle" color="highlight" message={t('product.seals.exemptionNote')} />
        </>
      ) : (
        <>
          <AppText variant="secondary">
            {t('product.seals.introduction', { basis: describeBasis(t, product.isLiquid) })}
          </AppText>
          {sortedSeals.map((seal) => (
            <SealExplanation key={seal} product={product} seal={seal} />
          ))}
        </>
      )}
      <MethodologyButton section="seals" onCloseSheet={onClose} />
    </Sheet>
  );
}
