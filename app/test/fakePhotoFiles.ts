export function createFakePhotoFiles() {
  return { deleteAll: jest.fn(async () => undefined) };
}
