import { Screen, ScreenHeader } from '../components/ui';

export function MethodologyScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
