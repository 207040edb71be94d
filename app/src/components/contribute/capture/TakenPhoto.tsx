import type { PhotoStep } from '@pilas/core/contribution';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui';
import { ZoomablePhoto } from '../ZoomablePhoto';
import { CaptureCaption } from './CaptureCaption';
import { CaptureLayout, type CaptureChrome } from './CaptureLayout';

interface Props extends CaptureChrome {
  step: PhotoStep;
  fileName: string;
  onRetake: () => void;
}

export function TakenPhoto({ step, fileName, onRetake, ...chrome }: Props) {
  const { t } = useTranslation();
  const retakeButton = (
    <Button
      variant="outline"
      icon="camera-outline"
      label={t('contribute.capture.retake')}
      onPress={onRetake}
      style={styles.fill}
    />
  );
  return (
    <CaptureLayout {...chrome} controls={retakeButton}>
      <ZoomablePhoto
        key={fileName}
        fit="contain"
        fileName={fileName}
        label={t(`contribute.steps.${step}.title`)}
        style={styles.fill}
      />
      <CaptureCaption>{t('contribute.capture.checkPhoto')}</CaptureCaption>
    </CaptureLayout>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
