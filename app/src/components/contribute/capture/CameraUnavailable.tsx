import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CameraUnavailableReason } from '../../../hooks/useCamera';
import { Button, StateView, TextButton } from '../../ui';
import { CaptureLayout, type CaptureChrome } from './CaptureLayout';

interface Props extends CaptureChrome {
  reason: CameraUnavailableReason;
  isSaving: boolean;
  onEnableCamera: () => void;
  onOpenGallery: () => void;
}

export function CameraUnavailable({ reason, isSaving, onEnableCamera, onOpenGallery, ...chrome }: Props) {
  const { t } = useTranslation();
  const galleryButton = (
    <Button
      variant="highlight"
      icon="images"
      label={t('contribute.capture.gallery')}
      isBusy={isSaving}
      onPress={onOpenGallery}
      style={styles.galleryButton}
    />
  );

  return (
    <CaptureLayout {...chrome} isScrollable controls={galleryButton}>
      <StateView
        scene={reason === 'undecided' ? 'camera' : 'cameraDenied'}
        title={t(`contribute.camera.${reason}.title`)}
        message={t(`contribute.camera.${reason}.message`)}
      >
        <TextButton label={t(`scanner.camera.${reason}.action`)} onPress={onEnableCamera} />
      </StateView>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({ galleryButton: { flex: 1 } });
