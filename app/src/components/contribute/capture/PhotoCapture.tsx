import { photoSteps } from '@pilas/core/contribution';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppContext } from '../../../hooks/useAppContext';
import { useCamera } from '../../../hooks/useCamera';
import { usePhotoCapture } from '../../../hooks/usePhotoCapture';
import { findMissingSteps } from '../../../services/draftStatus';
import type { Draft } from '../../../storage/drafts';
import { spacing } from '../../../theme';
import { AppText, Button, ScreenHeader } from '../../ui';
import { PhotoTabs } from '../PhotoTabs';
import { CameraUnavailable } from './CameraUnavailable';
import { LabelCamera } from './LabelCamera';
import { SubmitPhotosButton } from './SubmitPhotosButton';
import { TakenPhoto } from './TakenPhoto';

interface Props {
  target: Pick<Draft, 'barcode' | 'mode'>;
  /** Null before the first photo. */
  draft: Draft | null;
}

export function PhotoCapture({ target, draft }: Props) {
  const { t } = useTranslation();
  const { services } = useAppContext();
  const photos = draft?.photos ?? {};
  const capture = usePhotoCapture(target, photos);
  const { unavailableReason, isActive, enableCamera, reportMountError } = useCamera();
  const isFocused = useIsFocused();
  const { step, fileName, isSaving } = capture;
  const stepCount = photoSteps.length;

  const header = (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScreenHeader title={t(`contribute.steps.${step}.title`)}>
        <AppText variant="chip" maxFontSizeMultiplier={1.3}>
          {t('contribute.capture.progress', { stepNumber: photoSteps.indexOf(step) + 1, stepCount })}
        </AppText>
      </ScreenHeader>
      <View style={styles.tabs}>
        <PhotoTabs photos={photos} selectedStep={step} onSelect={capture.selectStep} isDisabled={isSaving} />
      </View>
    </>
  );
  const submitButton =
    draft && !isSaving && findMissingSteps(photos).length === 0 ? (
      <SubmitPhotosButton draft={draft} />
    ) : (
      <Button isDisabled variant="outline" label={t('contribute.capture.submit')} onPress={() => undefined} />
    );
  const chrome = { header, submitButton };
  if (fileName)
    return <TakenPhoto {...chrome} step={step} fileName={fileName} onRetake={capture.startRetake} />;

  const openGallery = () => capture.addPhoto(services.photoFiles.pickFromGallery);
  if (unavailableReason === null) {
    return (
      <LabelCamera
        {...chrome}
        step={step}
        isActive={isActive}
        isSaving={isSaving}
        onCapture={capture.addPhoto}
        onOpenGallery={openGallery}
        onMountError={reportMountError}
      />
    );
  }

  return (
    <CameraUnavailable
      {...chrome}
      reason={unavailableReason}
      isSaving={isSaving}
      onEnableCamera={enableCamera}
      onOpenGallery={openGallery}
    />
  );
}

const styles = StyleSheet.create({ tabs: { paddingHorizontal: spacing.screen } });
