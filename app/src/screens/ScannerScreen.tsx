import { classifyBarcode } from '@pilas/core/barcode';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { BarcodeCamera } from '../components/scanner/BarcodeCamera';
import { ManualEntry } from '../components/scanner/ManualEntry';
import { ScannerHeader } from '../components/scanner/ScannerHeader';
import { Button, Screen, StateView } from '../components/ui';
import { useAppContext } from '../hooks/useAppContext';
import { useBarcodeReader } from '../hooks/useBarcodeReader';
import { useCameraAccess } from '../hooks/useCameraAccess';
import { useIsForeground } from '../hooks/useIsForeground';
import { useSettings } from '../hooks/useSettings';
import { useRootNavigation } from '../navigation/routes';

export function ScannerScreen() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { services } = useAppContext();
  const { soundOn } = useSettings();
  const { access, requestAccess } = useCameraAccess();
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const isFocused = useIsFocused();
  const isCameraActive = useIsForeground() && isFocused;
  const handleRead = useBarcodeReader(isCameraActive, openBarcode);

  function openBarcode(keys: [string, ...string[]]) {
    Keyboard.dismiss();
    if (soundOn) services.playBeep();
    services.vibrate('success');

    const [productKey, ...otherKeys] = keys.filter((key) => classifyBarcode(key) === 'product');
    if (productKey) navigation.navigate('Product', { origin: 'scan', keys: [productKey, ...otherKeys] });
    else navigation.navigate('NotFound', { barcode: keys[0] });
  }

  const cameraState = hasCameraFailed ? 'failed' : access;
  if (cameraState === 'granted' || cameraState === 'loading') {
    return (
      <BarcodeCamera
        isActive={isCameraActive && cameraState === 'granted'}
        onRead={handleRead}
        onTypedBarcode={openBarcode}
        onMountError={() => setHasCameraFailed(true)}
      />
    );
  }

  const cameraActions = {
    undecided: requestAccess,
    denied: () => void services.openSystemSettings(),
    failed: () => setHasCameraFailed(false),
  };
  return (
    <Screen header={<ScannerHeader />} footer={<ManualEntry onSubmit={openBarcode} />}>
      <StateView
        scene={cameraState === 'undecided' ? 'camera' : 'cameraDenied'}
        title={t(`scanner.camera.${cameraState}.title`)}
        message={t(`scanner.camera.${cameraState}.message`)}
      >
        <Button label={t(`scanner.camera.${cameraState}.action`)} onPress={cameraActions[cameraState]} />
      </StateView>
    </Screen>
  );
}
