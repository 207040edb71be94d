import { Screen, ScreenHeader } from '../components/ui';

export function SummaryScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
