import { Screen, ScreenHeader } from '../components/ui';

export function ContributeScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
