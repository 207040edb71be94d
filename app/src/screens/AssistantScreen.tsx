import { Screen, ScreenHeader } from '../components/ui';

export function AssistantScreen() {
  return <Screen header={<ScreenHeader />}>{null}</Screen>;
}
