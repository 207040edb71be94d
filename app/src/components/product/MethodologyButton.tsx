import { useTranslation } from 'react-i18next';
import { useRootNavigation } from '../../navigation/routes';
import { Button } from '../ui';

interface Props {
  section: 'seals' | 'additives';
  /** Closes the sheet that contains the button, which would otherwise cover the next screen. */
  onCloseSheet: () => void;
}

export function MethodologyButton({ section, onCloseSheet }: Props) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openMethodology() {
    onCloseSheet();
    navigation.navigate('Methodology', { section });
  }

  return <Button variant="outline" label={t('common.howWeCalculate')} onPress={openMethodology} />;
}
