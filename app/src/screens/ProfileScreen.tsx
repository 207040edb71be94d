import { Screen, ScreenHeader } from '../components/ui';

export function ProfileScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
