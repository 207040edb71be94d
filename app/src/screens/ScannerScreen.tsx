import { classifyBarcode } from '@pilas/core/barcode';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BarcodeCamera } from '../components/scanner/BarcodeCamera';
import { ManualEntry } from '../components/scanner/ManualEntry';
import { ScannerHeader } from '../components/scanner/ScannerHeader';
import { Button, Screen, StateView } from '../components/ui';
import { useAppContext } from '../hooks/useAppContext';
import { useBarcodeReader } from '../hooks/useBarcodeReader';
import { useCamera } from '../hooks/useCamera';
import { useSettings } from '../hooks/useSettings';
import { useRootNavigation } from '../navigation/routes';

export function ScannerScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { services } = useAppContext();
  const { soundOn } = useSettings();
  const { unavailableReason, isActive, enableCamera, reportMountError } = useCamera();
  const handleRead = useBarcodeReader(isActive, openBarcode);

  function openBarcode(keys: [string, ...string[]]) {
    Keyboard.dismiss();
    if (soundOn) services.playBeep();
    services.vibrate('success');

    const [productKey, ...otherKeys] = keys.filter((key) => classifyBarcode(key) === 'product');
    if (productKey) navigation.navigate('Product', { origin: 'scan', keys: [productKey, ...otherKeys] });
    else navigation.navigate('NotFound', { barcode: keys[0] });
  }

  if (unavailableReason === null) {
    return (
      <BarcodeCamera
        isActive={isActive}
        onRead={handleRead}
        onTypedBarcode={openBarcode}
        onMountError={reportMountError}
      />
    );
  }

  return (
    <Screen header={<ScannerHeader />} footer={<ManualEntry onSubmit={openBarcode} />}>
      <StateView
        scene={unavailableReason === 'undecided' ? 'camera' : 'cameraDenied'}
        title={t(`scanner.camera.${unavailableReason}.title`)}
        message={t(`scanner.camera.${unavailableReason}.message`)}
      >
        <Button label={t(`scanner.camera.${unavailableReason}.action`)} onPress={enableCamera} />
      </StateView>
    </Screen>
  );
}
