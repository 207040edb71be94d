import type { PhotoFiles } from '@pilas/app/src/services/photoFiles';

/** expo-file-system has no browser implementation, and the preview stores no photo file. */
export const browserPhotoFiles: PhotoFiles = {
  deleteAll: async () => undefined,
};
