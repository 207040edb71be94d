import { ProductRowSkeleton } from '../summary';
import { Screen, ScreenHeader } from '../ui';

export function ProductSkeleton() {
  return (
    <Screen header={<ScreenHeader />}>
      <ProductRowSkeleton />
    </Screen>
  );
}
