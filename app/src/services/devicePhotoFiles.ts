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
    const compressedUri = await compressPhoto(sourceUri, maxSidePixels, (uri) => new File(uri).size);
    getPhotoDirectory().create({ idempotent: true });
    await new File(compressedUri).move(getPhotoFile(fileName));
    // The camera and the picker leave a full-size copy in the cache.
    if (sourceUri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(sourceUri));
  },
  getPhotoUri: async (fileName) => getPhotoFile(fileName).uri,
  async readPhoto(fileName) {
    const file = getPhotoFile(fileName);
    return file.exists ? file : null;
  },
  deletePhoto: async (fileName) => deleteIfPresent(getPhotoFile(fileName)),
  deleteAll: async () => deleteIfPresent(getPhotoDirectory()),
};
