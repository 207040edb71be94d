import { Screen, ScreenHeader } from '../components/ui';

export function AboutScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
