import { maxPhotoPixels, maxPhotoSidePixels } from '@pilas/core/contribution';
import sharp from 'sharp';

export type NormalizedPhoto = { status: 'valid'; jpeg: Buffer } | { status: 'invalid' | 'tooManyPixels' };

const jpegSignature = Buffer.from([0xff, 0xd8, 0xff]);
const thumbnailSidePixels = 400;

/** Decodes a JPEG and encodes it upright and bounded in size. sharp writes no EXIF, GPS or other metadata. */
export async function normalizePhoto(upload: Buffer): Promise<NormalizedPhoto> {
  // The signature check keeps untrusted bytes away from the decoders of every other format.
  if (!upload.subarray(0, jpegSignature.length).equals(jpegSignature)) return { status: 'invalid' };
  try {
    const { width, height } = await sharp(upload, { limitInputPixels: false }).metadata();
    if (width * height > maxPhotoPixels) return { status: 'tooManyPixels' };

    // Some phones write JPEGs that decode with warnings; `error` still refuses a truncated file.
    const jpeg = await sharp(upload, { limitInputPixels: maxPhotoPixels, failOn: 'error' })
      .autoOrient()
      .resize(maxPhotoSidePixels, maxPhotoSidePixels, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 85 })
      .toBuffer();
    return { status: 'valid', jpeg };
  } catch {
    return { status: 'invalid' };
  }
}

export function createThumbnail(jpeg: Buffer): Promise<Buffer> {
  return sharp(jpeg)
    .resize(thumbnailSidePixels, thumbnailSidePixels, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 75 })
    .toBuffer();
}
