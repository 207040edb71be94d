import { Directory, File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { compressPhoto } from './compressPhoto';
import type { PhotoFiles } from './photoFiles';

/** The system can empty the cache directory at any time, so the photos are documents. */
function getPhotoDirectory(): Directory {
  return new Directory(Paths.document, 'draft-photos');
}

function getPhotoFile(fileName: string): File {
  return new File(getPhotoDirectory(), fileName);
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export const devicePhotoFiles: PhotoFiles = {
  async pickFromGallery() {
    // The system picker needs no permission.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: ['images'] });
    return assets?.[0]?.uri ?? null;
  },
  async savePhoto(sourceUri, fileName, maxSidePixels) {
    const jpegFiles: File[] = [];
    try {
      const jpegUri = await compressPhoto(sourceUri, maxSidePixels, (uri) => {
        const file = new File(uri);
        jpegFiles.push(file);
        return file.size;
      });
      getPhotoDirectory().create({ idempotent: true });
      await new File(jpegUri).move(getPhotoFile(fileName));
    } finally {
      // The cache holds each JPEG that was not moved, and a full-size source that can have GPS data.
      jpegFiles.forEach(deleteIfPresent);
      if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri));
    }
  },
  getPhotoUri: async (fileName) => getPhotoFile(fileName).uri,
  async readPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file : null;
  },
  deletePhoto: async (fileName) => deleteIfPresent(getPhotoFile(fileName)),
  deleteAll: async () => deleteIfPresent(getPhotoDirectory()),
};
