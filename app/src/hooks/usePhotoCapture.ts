import { photoSteps, type PhotoStep } from '@pilas/core/contribution';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components/ui';
import { saveDraftPhoto } from '../services/draftPhotos';
import { findMissingSteps } from '../services/draftStatus';
import type { Draft } from '../storage/drafts';
import { useAppContext } from './useAppContext';
import { useInvalidateDrafts } from './useDrafts';

/** Returns the temporary URI of a new photo, or null when the user cancels. */
export type PhotoSource = () => Promise<string | null>;

/** Tracks the selected step, and moves to the next missing one after each photo. */
export function usePhotoCapture(target: Pick<Draft, 'barcode' | 'mode'>, photos: Draft['photos']) {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const context = useAppContext();
  const invalidateDrafts = useInvalidateDrafts();
  const [step, setStep] = useState<PhotoStep>(findMissingSteps(photos)[0] ?? photoSteps[0]);
  const [isRetaking, setIsRetaking] = useState(false);

  function selectStep(selectedStep: PhotoStep) {
    setStep(selectedStep);
    setIsRetaking(false);
  }

  const capture = useMutation({
    mutationFn: async (getSourceUri: PhotoSource) => {
      const sourceUri = await getSourceUri();
      if (!sourceUri) return;
      await saveDraftPhoto(context, target, step, sourceUri);
      await invalidateDrafts();
      context.services.vibrate('selection');
      selectStep(findMissingSteps(photos).find((missingStep) => missingStep !== step) ?? step);
    },
    onError: () => showSnackbar({ message: t('contribute.capture.failed') }),
  });

  return {
    step,
    selectStep,
    /** The stored photo of `step`. It is undefined while the step needs a new one. */
    fileName: isRetaking ? undefined : photos[step],
    startRetake: () => setIsRetaking(true),
    addPhoto: capture.mutate,
    isSaving: capture.isPending,
  };
}
