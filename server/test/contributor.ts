import { randomUUID } from 'node:crypto';
import { installIdHeader } from '@pilas/core/api';
import sharp from 'sharp';
import { vi } from 'vitest';

/** A draft that gives a scored product with a usable ingredient list. */
export const completeDraft = {
  name: 'Rosquitas',
  brand: 'La Sabana',
  categoryId: 'bakedSnacks',
  nutrients: { energyKcal: 498, satFatG: 11, sugarsG: 2.4, sodiumMg: 466 },
  ingredientsText: 'Maíz, leche, sal.',
};

export function createJpeg(background = 'orange', width = 64, height = 48): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Builds the body of `POST /contributions`. A photo set to null in `overrides` is left out. */
async function buildUploadForm(barcode: string, overrides: Record<string, Buffer | null> = {}) {
  const jpeg = await createJpeg();
  const photos = { frontPhoto: jpeg, nutritionPhoto: jpeg, ingredientsPhoto: jpeg, ...overrides };
  const form = new FormData();
  form.append('barcode', barcode);
  for (const [fieldName, photo] of Object.entries(photos)) {
    if (photo) form.append(fieldName, new Blob([new Uint8Array(photo)], { type: 'image/jpeg' }), 'photo.jpg');
  }
  return form;
}

/** Creates an install that calls the API at `baseUrl` over HTTP. */
export function createContributor(baseUrl: string, installId: string = randomUUID(), headers = {}) {
  async function send(path: string, body?: FormData | object) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, baseUrl), {
      method: body ? 'POST' : 'GET',
      headers: {
        ...headers,
        [installIdHeader]: installId,
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    return { status: response.status, body: await response.json() };
  }

  const upload = async (barcode: string, photos = {}) =>
    send('/contributions', await buildUploadForm(barcode, photos));
  const submit = (id: string, draft: object = completeDraft) => send(`/contributions/${id}/submit`, draft);
  const getContribution = (id: string) => send(`/contributions/${id}`);

  return {
    installId,
    send,
    upload,
    submit,
    getContribution,
    getProduct: (barcode: string) => send(`/products/${barcode}`),

    /** Uploads and submits, and returns the submit response with the contribution's id. */
    async contribute(barcode: string, draft: object = completeDraft, photos = {}) {
      const { id } = (await upload(barcode, photos)).body;
      return { id, ...(await submit(id, draft)) };
    },

    waitForExtraction: (id: string) =>
      vi.waitUntil(
        async () => {
          const { body } = await getContribution(id);
          return body.status !== 'processing' && body;
        },
        { timeout: 40_000 },
      ),
  };
}
