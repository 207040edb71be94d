import type { DraftFormValues } from '@pilas/core/contribution';
import { useMutation } from '@tanstack/react-query';
import { deleteDraftAndPhotos } from '../services/draftPhotos';
import { startManualReview } from '../services/draftReview';
import { updateDraft, type Draft } from '../storage/drafts';
import { useAppContext } from './useAppContext';
import { useInvalidateDrafts } from './useDrafts';
import { useLanguage } from './useLocale';

/** Each action only changes the stored draft. `DraftSender` sends the requests that follow from it. */
export function useDraftActions(draft: Draft) {
  const context = useAppContext();
  const language = useLanguage();
  const invalidateDrafts = useInvalidateDrafts();
  const { mutate: applyChanges } = useMutation({
    mutationFn: (getChanges: (current: Draft) => Partial<Draft>) =>
      updateDraft(context.database, draft, getChanges),
    onSuccess: invalidateDrafts,
  });
  const { mutate: deleteDraft } = useMutation({
    mutationFn: () => deleteDraftAndPhotos(context, draft),
    onSuccess: invalidateDrafts,
  });

  return {
    /** Returns to the form when its photos have not changed. */
    sendPhotos: () =>
      applyChanges(({ form, contributionId }) => ({
        stage: form && contributionId ? 'review' : 'extracting',
        extractionStartedAt: Date.now(),
      })),
    retakePhotos: () => applyChanges(() => ({ stage: 'photos', failure: null })),
    resumeExtraction: () => applyChanges(() => ({ stage: 'extracting', extractionStartedAt: Date.now() })),
    repeatExtraction: () =>
      applyChanges(() => ({ stage: 'extracting', contributionId: null, failure: null })),
    retryTask: () => applyChanges(() => ({ failure: null, extractionStartedAt: Date.now() })),
    openForm: () => applyChanges((current) => startManualReview(current, language)),
    saveForm: (form: DraftFormValues, isEdited: boolean) =>
      applyChanges(({ hasEdits }) => ({ form, hasEdits: hasEdits || isEdited })),
    submitForm: (form: DraftFormValues) => applyChanges(() => ({ form, stage: 'submitting', failure: null })),
    discardDraft: () => deleteDraft(),
  };
}
