import { Screen, ScreenHeader } from '../components/ui';

export function LegalScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
