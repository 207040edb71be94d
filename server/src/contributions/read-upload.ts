import { createHash } from 'node:crypto';
import { barcodeSchema } from '@pilas/core/api';
import { classifyBarcode } from '@pilas/core/barcode';
import { maxPhotoBytes, maxPhotoPixels, photoFieldNames, photoSteps } from '@pilas/core/contribution';
import type { FastifyRequest } from 'fastify';
import { HttpError } from '../http/http-error.ts';
import { loadLabelPhotos, type LabelPhotos } from '../photos/contribution-photos.ts';
import { normalizePhoto } from '../photos/normalize-photo.ts';
import { ContributionError } from './contribution-error.ts';

export interface Upload {
  barcode: string;
  photos: LabelPhotos;
  /** Identifies a retry of the same upload. */
  photosHash: string;
}

const limits = { fileSize: maxPhotoBytes, files: photoSteps.length, fields: 4, fieldSize: 100, parts: 8 };
const maxMultipartOverheadBytes = 16 * 1024;
const maxUploadBytes = photoSteps.length * maxPhotoBytes + maxMultipartOverheadBytes;

/** Reads and validates the multipart body in memory, so that a refused upload leaves no file. */
export async function readUpload(request: FastifyRequest): Promise<Upload> {
  const parts = await readParts(request);
  const barcode = barcodeSchema.safeParse(parts.get('barcode')).data;
  if (!barcode) throw new HttpError(400, 'invalidBarcode', 'The barcode field must be an EAN or UPC code');
  if (classifyBarcode(barcode) !== 'product') {
    throw new ContributionError('unsupportedBarcode', 'The barcode is store-internal or a publication');
  }

  const photos = await loadLabelPhotos((step) => decodePhoto(parts, photoFieldNames[step]));
  const hash = createHash('sha256');
  for (const step of photoSteps) hash.update(photos[step]);
  return { barcode, photos, photosHash: hash.digest('hex') };
}

async function readParts(request: FastifyRequest): Promise<Map<string, unknown>> {
  const sizeMessage = `Each photo must have at most ${maxPhotoBytes} bytes`;
  if (Number(request.headers['content-length']) > maxUploadBytes) {
    throw new ContributionError('photoTooLarge', sizeMessage);
  }
  const parts = new Map<string, unknown>();
  try {
    for await (const part of request.parts({ limits })) {
      parts.set(part.fieldname, part.type === 'file' ? await part.toBuffer() : part.value);
    }
  } catch (cause) {
    if (cause instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw new ContributionError('photoTooLarge', sizeMessage);
    }
    const message = 'The body must be complete multipart/form-data with a barcode and three photos';
    throw new HttpError(400, 'invalidRequest', message, { cause });
  }
  return parts;
}

async function decodePhoto(parts: Map<string, unknown>, fieldName: string): Promise<Buffer> {
  const upload = parts.get(fieldName);
  if (!Buffer.isBuffer(upload)) throw new ContributionError('missingPhoto', `${fieldName} must be a file`);

  const photo = await normalizePhoto(upload);
  switch (photo.status) {
    case 'valid':
      return photo.jpeg;
    case 'invalid':
      throw new ContributionError('invalidPhoto', `${fieldName} is not a complete JPEG`);
    case 'tooManyPixels':
      throw new ContributionError('photoTooLarge', `${fieldName} has more than ${maxPhotoPixels} pixels`);
  }
}
