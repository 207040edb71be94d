import { useScanRecord } from '../../hooks/useScanRecord';
import { ProductRow } from '../summary';
import { Screen, ScreenHeader } from '../ui';
import { ProductSkeleton } from './ProductSkeleton';

interface Props {
  /** The History row to show. */
  barcode: string;
  /** False when the snapshot was not downloaded just now. */
  isFresh: boolean;
  initialSection?: 'alternatives';
}

export function ProductView({ barcode }: Props) {
  const product = useScanRecord(barcode).data?.product;
  if (!product) return <ProductSkeleton />;
  return (
    <Screen header={<ScreenHeader />}>
      <ProductRow product={product} />
    </Screen>
  );
}
