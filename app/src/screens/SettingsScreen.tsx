import { Screen, ScreenHeader } from '../components/ui';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader isTab />}>{null}</Screen>;
}
