import type { PhotoStep } from '@pilas/core/contribution';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';
import type { Draft } from '../../../storage/drafts';
import { spacing } from '../../../theme';
import { IconButton } from '../../ui';
import { PhotoTabs } from '../PhotoTabs';
import { ZoomablePhoto } from '../ZoomablePhoto';

/** Keeps the selected photo above the scrolling form, so that both can be compared while typing. */
export function ReviewPhotos({ photos }: { photos: Draft['photos'] }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const [step, setStep] = useState<PhotoStep | null>(null);
  const fileName = step && photos[step];

  return (
    <View style={styles.container}>
      {!isKeyboardVisible && (
        <PhotoTabs
          photos={photos}
          selectedStep={step}
          onSelect={(selectedStep) => setStep(selectedStep === step ? null : selectedStep)}
        />
      )}
      {step && fileName && (
        <View>
          <ZoomablePhoto
            key={fileName}
            fit="width"
            fileName={fileName}
            label={t(`contribute.steps.${step}.title`)}
            style={{ height: height * (isKeyboardVisible ? 0.15 : 0.3) }}
          />
          <View style={styles.closeButton}>
            <IconButton icon="close" label={t('contribute.review.hidePhoto')} onPress={() => setStep(null)} />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 8, paddingHorizontal: spacing.screen, paddingBottom: 8 },
  // On the left, where a nutrition table has the row names and not the values.
  closeButton: { position: 'absolute', top: 8, left: 8 },
});
