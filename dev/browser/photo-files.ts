import { compressPhoto } from '@pilas/app/src/services/compressPhoto';
import { devicePhotoFiles } from '@pilas/app/src/services/devicePhotoFiles';
import type { PhotoFiles } from '@pilas/app/src/services/photoFiles';

const directoryName = 'draft-photos';

async function getPhotoDirectory(): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(directoryName, { create: true });
}

async function getPhotoFile(fileName: string): Promise<File> {
  return (await (await getPhotoDirectory()).getFileHandle(fileName)).getFile();
}

async function readBlob(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** expo-file-system has no browser implementation, so the preview uses the origin private file system. */
export const browserPhotoFiles: PhotoFiles = {
  pickFromGallery: devicePhotoFiles.pickFromGallery,
  async savePhoto(sourceUri, fileName, maxSidePixels) {
    const jpegUri = await compressPhoto(sourceUri, maxSidePixels, async (uri) => (await readBlob(uri)).size);
    const handle = await (await getPhotoDirectory()).getFileHandle(fileName, { create: true });
    await (await readBlob(jpegUri)).stream().pipeTo(await handle.createWritable());
  },
  getPhotoUri: async (fileName) => URL.createObjectURL(await getPhotoFile(fileName)),
  readPhoto: (fileName) => getPhotoFile(fileName).catch(() => null),
  deletePhoto: async (fileName) => (await getPhotoDirectory()).removeEntry(fileName),
  async deleteAll() {
    const { name } = await getPhotoDirectory();
    await (await navigator.storage.getDirectory()).removeEntry(name, { recursive: true });
  },
};
