export function createFakePhotoFiles() {
  /** The source URI of each stored photo, by file name. */
  const files = new Map();
  return {
    files,
    pickFromGallery: jest.fn(async () => 'file:///gallery/photo.jpg'),
    savePhoto: jest.fn(async (sourceUri, fileName) => void files.set(fileName, sourceUri)),
    getPhotoUri: async (fileName) => `file:///documents/${fileName}`,
    /** Returns the source URI in place of a Blob, so that a test can tell which photo was uploaded. */
    readPhoto: async (fileName) => files.get(fileName) ?? null,
    deletePhoto: async (fileName) => void files.delete(fileName),
    deleteAll: jest.fn(async () => files.clear()),
  };
}
