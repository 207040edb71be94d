import type { PhotoStep } from '@pilas/core/contribution';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../../hooks/usePhotoCapture';
import { useTorch } from '../../../hooks/useTorch';
import { fills } from '../../../theme';
import { CameraShade } from '../../scanner/CameraShade';
import { TorchButton } from '../../scanner/TorchButton';
import { IconButton } from '../../ui';
import { CaptureCaption } from './CaptureCaption';
import { CaptureLayout, type CaptureChrome } from './CaptureLayout';
import { ShutterButton } from './ShutterButton';

interface Props extends CaptureChrome {
  step: PhotoStep;
  /** While false, the camera is unmounted and the torch is off. */
  isActive: boolean;
  isSaving: boolean;
  onCapture: (source: PhotoSource) => void;
  onOpenGallery: () => void;
  onMountError: () => void;
}

export function LabelCamera(props: Props) {
  const { step, isActive, isSaving, onCapture, onOpenGallery, onMountError, ...chrome } = props;
  const { t } = useTranslation();
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);
  if (!isActive && isReady) setIsReady(false);
  const { isTorchOn, toggleTorch } = useTorch(isActive);

  async function takePhoto() {
    const picture = await cameraRef.current?.takePictureAsync({ shutterSound: false });
    return picture?.uri ?? null;
  }

  const preview = isActive && (
    <>
      <CameraView
        ref={cameraRef}
        facing="back"
        enableTorch={isTorchOn}
        onCameraReady={() => setIsReady(true)}
        onMountError={onMountError}
        style={StyleSheet.absoluteFill}
      />
      <CameraShade />
    </>
  );
  const controls = (
    <>
      <IconButton
        size={54}
        icon="images-outline"
        label={t('contribute.capture.gallery')}
        isDisabled={isSaving}
        onPress={onOpenGallery}
      />
      <ShutterButton isReady={isReady} isBusy={isSaving} onPress={() => onCapture(takePhoto)} />
      <TorchButton isOn={isTorchOn} onPress={toggleTorch} />
    </>
  );

  return (
    <CaptureLayout {...chrome} backdrop={preview} controls={controls}>
      <View aria-hidden style={styles.frame} />
      <CaptureCaption>{t(`contribute.steps.${step}.hint`)}</CaptureCaption>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, borderRadius: 24, borderWidth: 3, borderColor: fills.selected },
});
