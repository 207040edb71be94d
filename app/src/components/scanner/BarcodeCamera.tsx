import { symbologies } from '@pilas/core/barcode';
import { CameraView, type BarcodeScanningResult } from 'expo-camera';
import { StatusBar } from 'expo-status-bar';
import { Keyboard, Pressable, StyleSheet } from 'react-native';
import { useTorch } from '../../hooks/useTorch';
import { spacing, ColorSchemeContext } from '../../theme';
import { Screen } from '../ui';
import { AimingGuide } from './AimingGuide';
import { CameraShade } from './CameraShade';
import { ManualEntry } from './ManualEntry';
import { ScannerHeader } from './ScannerHeader';
import { TorchButton } from './TorchButton';

interface Props {
  /** While false, the camera is unmounted and the torch is off. */
  isActive: boolean;
  onRead: (result: BarcodeScanningResult) => void;
  onTypedBarcode: (keys: [string, ...string[]]) => void;
  onMountError: () => void;
}

const scannerSettings = { barcodeTypes: [...symbologies] };

export function BarcodeCamera({ isActive, onRead, onTypedBarcode, onMountError }: Props) {
  const { isTorchOn, toggleTorch } = useTorch(isActive);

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
  const torchButton = <TorchButton isOn={isTorchOn} onPress={toggleTorch} />;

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
