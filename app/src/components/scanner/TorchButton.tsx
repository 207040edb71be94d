import { useTranslation } from 'react-i18next';
import { IconButton } from '../ui';

export function TorchButton({ isOn, onPress }: { isOn: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      size={54}
      icon={isOn ? 'flash' : 'flash-outline'}
      color={isOn ? 'highlight' : 'text'}
      label={isOn ? t('scanner.torchOff') : t('scanner.torchOn')}
      onPress={onPress}
    />
  );
}
