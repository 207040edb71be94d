import { maxPhotoBytes } from '@pilas/core/contribution';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Small print survives a lower quality better than a lower resolution, so only the quality decreases. */
const jpegQualities = [0.7, 0.5, 0.3];

/** Returns the temporary URI of a JPEG below `maxPhotoBytes`. Encoding it again also drops EXIF and GPS data. */
export async function compressPhoto(
  sourceUri: string,
  maxSidePixels: number,
  getByteCount: (uri: string) => number | Promise<number>,
): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri);
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > maxSidePixels) {
      const original = image;
      image = await context
        .resize(width > height ? { width: maxSidePixels } : { height: maxSidePixels })
        .renderAsync();
      original.release();
    }
    for (const quality of jpegQualities) {
      const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      if ((await getByteCount(uri)) < maxPhotoBytes) return uri;
    }
    throw new Error(`The photo exceeds ${maxPhotoBytes} bytes at every JPEG quality.`);
  } finally {
    // A decoded 12 MP photo holds 48 MB of native memory, which the garbage collector frees late.
    image.release();
    context.release();
  }
}
