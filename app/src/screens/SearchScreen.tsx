import { Screen, ScreenHeader } from '../components/ui';

export function SearchScreen() {
  return <Screen header={<ScreenHeader isTab />}>{null}</Screen>;
}
