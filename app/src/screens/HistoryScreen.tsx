import { Screen, ScreenHeader } from '../components/ui';

export function HistoryScreen() {
  return <Screen header={<ScreenHeader isTab />}>{null}</Screen>;
}
