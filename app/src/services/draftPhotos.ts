import { maxPhotoSidePixels, type PhotoStep } from '@pilas/core/contribution';
import { deleteDraft, findDraft, saveDraft, type Draft } from '../storage/drafts';
import { findScanRecord } from '../storage/scanRecords';
import type { AppContext } from './appContext';

/** The front has no small print, so a smaller photo shortens the upload. */
const maxSidePixelsByStep: Record<PhotoStep, number> = {
  front: 1280,
  nutrition: maxPhotoSidePixels,
  ingredients: maxPhotoSidePixels,
};

/** Stores a photo, creating the draft for the first one. A replaced photo is deleted only afterwards. */
export async function saveDraftPhoto(
  context: AppContext,
  { barcode, mode }: Pick<Draft, 'barcode' | 'mode'>,
  step: PhotoStep,
  sourceUri: string,
): Promise<void> {
  const { database, services } = context;
  const fileName = `${services.createId()}.jpg`;
  await services.photoFiles.savePhoto(sourceUri, fileName, maxSidePixelsByStep[step]);

  const replacedFileName = await database.runTransaction(async (transaction) => {
    const draft = await findDraft(transaction, barcode);
    const record = mode === 'complete' ? await findScanRecord(transaction, barcode) : null;
    await saveDraft(transaction, {
      ...(draft ?? { id: services.createId(), barcode, mode, knownProduct: record?.product }),
      stage: 'photos',
      photos: { ...draft?.photos, [step]: fileName },
      contributionId: null,
    });
    return draft?.photos[step];
  });
  if (replacedFileName) await deletePhotos(context, [replacedFileName]);
}

export async function deleteDraftAndPhotos(context: AppContext, { barcode, photos }: Draft): Promise<void> {
  await deleteDraft(context.database, barcode);
  await deletePhotos(context, Object.values(photos));
}

/** No draft refers to these files any more, so one that cannot be deleted fails nothing. */
async function deletePhotos({ services }: AppContext, fileNames: string[]): Promise<void> {
  await Promise.allSettled(fileNames.map((fileName) => services.photoFiles.deletePhoto(fileName)));
}
