import { symbologies } from '@pilas/core/barcode';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { spacing, ColorSchemeContext } from '../../theme';
import { IconButton, Screen } from '../ui';
import { AimingGuide } from './AimingGuide';
import { CameraShade } from './CameraShade';
import { ManualEntry } from './ManualEntry';
import { ScannerHeader } from './ScannerHeader';

interface Props {
  /** While false, the camera is unmounted and the torch is off. */
  isActive: boolean;
  onRead: (result: BarcodeScanningResult) => void;
  onTypedBarcode: (keys: [string, ...string[]]) => void;
  onMountError: () => void;
}

const scannerSettings = { barcodeTypes: [...symbologies] };

export function BarcodeCamera({ isActive, onRead, onTypedBarcode, onMountError }: Props) {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  if (!isActive && isTorchOn) setIsTorchOn(false);

  const preview = isActive && (
    <>
      <StatusBar style="light" />
      <CameraView
        facing="back"
        enableTorch={isTorchOn}
        barcodeScannerSettings={scannerSettings}
        onBarcodeScanned={onRead}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <CameraShade />
    </>
  );
  const torchButton = (
    <IconButton
      size={54}
      icon={isTorchOn ? 'flash' : 'flash-outline'}
      color={isTorchOn ? 'highlight' : 'text'}
      label={isTorchOn ? t('scanner.torchOff') : t('scanner.torchOn')}
      onPress={() => setIsTorchOn(!isTorchOn)}
    />
  );

  return (
    <ColorSchemeContext value="dark">
      <Screen
        isScrollable={false}
        backdrop={preview}
        header={<ScannerHeader />}
        footer={<ManualEntry onSubmit={onTypedBarcode} accessory={torchButton} />}
      >
        <Pressable accessible={false} onPress={Keyboard.dismiss} style={styles.aimingArea}>
          {isActive && <AimingGuide />}
        </Pressable>
      </Screen>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  aimingArea: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.screen,
    paddingTop: 40,
  },
});
