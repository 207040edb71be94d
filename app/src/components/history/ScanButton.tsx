import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../ui';

export function ScanButton() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  return (
    <Button
      icon="scan"
      label={t('history.empty.action')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Scanner' }, { pop: true })}
    />
  );
}
