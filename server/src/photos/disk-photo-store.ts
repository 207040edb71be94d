import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { PhotoStore } from './photo-store.ts';

const keyPattern = /^[a-z\d][a-z\d-]+\.jpg$/;

/** Stores photos under `rootDirectory`, in subdirectories named after the first two characters of the key. */
export function createDiskPhotoStore(rootDirectory: string): PhotoStore {
  function getFilePath(key: string): string {
    if (!keyPattern.test(key)) throw new Error(`Photo key "${key}" does not match ${keyPattern}`);
    return path.join(rootDirectory, key.slice(0, 2), key);
  }

  return {
    async writePhoto(key, jpeg) {
      const filePath = getFilePath(key);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, jpeg, { flush: true });
    },

    async readPhoto(key) {
      try {
        return await readFile(getFilePath(key));
      } catch (error) {
        if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return null;
        throw error;
      }
    },

    async deletePhoto(key) {
      await rm(getFilePath(key), { force: true });
    },
  };
}
