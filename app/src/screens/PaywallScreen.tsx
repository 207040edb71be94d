import { Screen, ScreenHeader } from '../components/ui';

export function PaywallScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
