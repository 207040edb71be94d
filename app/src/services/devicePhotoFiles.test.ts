import { compressPhoto } from './compressPhoto';
import { devicePhotoFiles } from './devicePhotoFiles';

const mockFileUris = new Set();

jest.mock('./compressPhoto', () => ({ compressPhoto: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    }
    get exists() {
      return mockFileUris.has(this.uri);
    }
    create() {}
    delete() {
      mockFileUris.delete(this.uri);
    }
    async move(destination) {
      this.delete();
      this.uri = destination.uri;
      mockFileUris.add(this.uri);
    }
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: { cache: { uri: 'cache' }, document: { uri: 'documents' } },
  };
});

function encodeJpeg(uri, getByteCount) {
  mockFileUris.add(uri);
  getByteCount(uri);
  return uri;
}

function savePhoto(sourceUri) {
  mockFileUris.clear();
  mockFileUris.add(sourceUri);
  return devicePhotoFiles.savePhoto(sourceUri, 'front.jpg', 1280);
}

beforeEach(() => {
  jest.mocked(compressPhoto).mockImplementation(async (_uri, _pixels, getByteCount) => {
    encodeJpeg('cache/oversized.jpg', getByteCount);
    return encodeJpeg('cache/compressed.jpg', getByteCount);
  });
});

it('leaves only the stored photo', async () => {
  await savePhoto('cache/source.jpg');

  expect([...mockFileUris]).toEqual(['documents/draft-photos/front.jpg']);
});

it('deletes the source of a photo that cannot be decoded', async () => {
  jest.mocked(compressPhoto).mockRejectedValue(new Error('The image is corrupt.'));

  await expect(savePhoto('cache/source.jpg')).rejects.toThrow('The image is corrupt.');

  expect([...mockFileUris]).toEqual([]);
});

it('keeps a source outside the cache', async () => {
  await savePhoto('gallery/source.jpg');

  expect([...mockFileUris]).toContain('gallery/source.jpg');
});
