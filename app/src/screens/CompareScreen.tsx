import { Screen, ScreenHeader } from '../components/ui';

export function CompareScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
