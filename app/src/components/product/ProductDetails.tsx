import { isAlertTriggered, selectAlternatives } from '@pilas/core/alerts';
import type { Product } from '@pilas/core/api';
import { canCompleteProduct } from '@pilas/core/contribution';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useActiveProfile, useAlerts } from '../../hooks/useAlerts';
import { useScrollToSection } from '../../hooks/useScrollToSection';
import { Screen } from '../ui';
import { AdditivesCard } from './AdditivesCard';
import { AdditiveSheet } from './AdditiveSheet';
import { AlertSection } from './AlertSection';
import { AlertSetupRow } from './AlertSetupRow';
import { AlternativesSection } from './AlternativesSection';
import { Breakdown } from './Breakdown';
import { CompleteProductCard } from './CompleteProductCard';
import { IngredientsCard } from './IngredientsCard';
import { ProductActions } from './ProductActions';
import { ProductHeader } from './ProductHeader';
import { ScoreCard } from './ScoreCard';
import { SealsSection } from './SealsSection';
import { SourceNote } from './SourceNote';

interface Props {
  product: Product;
  /** Unfiltered. Null until they have been downloaded. */
  storedAlternatives: Product[] | null;
  isFavorite: boolean;
  initialSection?: 'alternatives';
  snapshotNotice: ReactNode;
}

export function ProductDetails({
  product,
  storedAlternatives,
  isFavorite,
  initialSection,
  snapshotNotice,
}: Props) {
  const { scrollRef, onSectionLayout } = useScrollToSection();
  const profile = useActiveProfile();
  const alerts = useAlerts(product);
  const alternatives = useMemo(
    () => selectAlternatives(storedAlternatives ?? [], profile),
    [storedAlternatives, profile],
  );
  // The code outlives `isOpen`, so that the sheet keeps its content while it fades out.
  const [additiveSheet, setAdditiveSheet] = useState<{ code: string; isOpen: boolean } | null>(null);
  const openAdditive = (code: string) => setAdditiveSheet({ code, isOpen: true });

  return (
    <Screen scrollRef={scrollRef} header={<ProductHeader product={product} isFavorite={isFavorite} />}>
      <ScoreCard product={product} hasTriggeredAlert={alerts.some(isAlertTriggered)} />
      <AlertSection product={product} alerts={alerts} />
      <SealsSection product={product} />
      {snapshotNotice}
      {canCompleteProduct(product) && <CompleteProductCard product={product} />}
      <Breakdown product={product} />
      <AdditivesCard product={product} onOpenAdditive={openAdditive} />
      <IngredientsCard product={product} onOpenAdditive={openAdditive} />
      <AlertSetupRow />
      {product.scoreResult.status === 'scored' && (
        <View onLayout={initialSection === 'alternatives' ? onSectionLayout : undefined}>
          <AlternativesSection
            product={product}
            alternatives={alternatives}
            storedAlternatives={storedAlternatives}
          />
        </View>
      )}
      <ProductActions barcode={product.barcode} alternatives={alternatives} />
      <SourceNote product={product} />
      {additiveSheet && (
        <AdditiveSheet
          {...additiveSheet}
          onClose={() => setAdditiveSheet({ ...additiveSheet, isOpen: false })}
        />
      )}
    </Screen>
  );
}
