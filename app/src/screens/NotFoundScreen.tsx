import { Screen, ScreenHeader } from '../components/ui';

export function NotFoundScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
