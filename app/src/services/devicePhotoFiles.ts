import { Directory, Paths } from 'expo-file-system';
import type { PhotoFiles } from './photoFiles';

export const devicePhotoFiles: PhotoFiles = {
  async deleteAll() {
    const directory = new Directory(Paths.document, 'draft-photos');
    if (directory.exists) directory.delete();
  },
};
