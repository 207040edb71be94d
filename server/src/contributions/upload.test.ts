import { readFile } from 'node:fs/promises';
import { installIdHeader } from '@pilas/core/api';
import { maxPhotoBytes } from '@pilas/core/contribution';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { createBarcode } from '../../test/build-product-record.ts';
import { setUpContributionFixture } from '../../test/contribution-fixture.ts';
import { createContributor, createJpeg } from '../../test/contributor.ts';
import { createDiskPhotoStore } from '../photos/disk-photo-store.ts';
import { deleteExpiredData } from './delete-expired-data.ts';

const fixture = setUpContributionFixture();
const barcode = createBarcode(1);

async function startContributor(options = {}) {
  return createContributor(await fixture.startServer(options));
}

function ageContributions(interval) {
  return fixture.query('UPDATE contributions SET created_at = created_at - $1::interval', [interval]);
}

function runCleanup() {
  return deleteExpiredData(fixture.database.pool, createDiskPhotoStore(fixture.photoDirectory));
}

describe('POST /contributions', () => {
  it('accepts three JPEGs', async () => {
    const contributor = await startContributor();

    expect(await contributor.upload(barcode)).toEqual({
      status: 202,
      body: { id: expect.any(String), status: 'processing' },
    });
  });

  it.each([
    ['a missing photo', async () => null, 400, 'missingPhoto'],
    ['an empty file', async () => Buffer.alloc(0), 400, 'invalidPhoto'],
    ['a non-image', async () => Buffer.from('<svg></svg>'), 400, 'invalidPhoto'],
    [
      'a PNG',
      async () =>
        sharp(await createJpeg())
          .png()
          .toBuffer(),
      400,
      'invalidPhoto',
    ],
    [
      'a truncated JPEG',
      async () => (await createJpeg('red', 800, 800)).subarray(0, 2000),
      400,
      'invalidPhoto',
    ],
    [
      'an oversized file',
      async () => Buffer.concat([await createJpeg(), Buffer.alloc(maxPhotoBytes)]),
      413,
      'photoTooLarge',
    ],
    ['too many pixels', () => createJpeg('red', 6000, 5000), 413, 'photoTooLarge'],
  ])('refuses %s and stores nothing', async (_description, createPhoto, status, code) => {
    const contributor = await startContributor();

    const response = await contributor.upload(barcode, { nutritionPhoto: await createPhoto() });

    expect(response).toMatchObject({ status, body: { error: { code } } });
    expect(await fixture.listPhotoFiles()).toEqual([]);
    expect(await fixture.query('SELECT FROM contributions')).toEqual([]);
  });

  it('refuses a body far past the limit', async () => {
    const contributor = await startContributor();

    const response = await contributor.upload(barcode, { frontPhoto: Buffer.alloc(4 * maxPhotoBytes) });

    expect(response).toMatchObject({ status: 413, body: { error: { code: 'photoTooLarge' } } });
  });

  it.each([
    ['application/json', '{}'],
    ['multipart/form-data', 'no boundary'],
    [
      'multipart/form-data; boundary=b',
      '--b\r\nContent-Disposition: form-data; name="frontPhoto"; filename="a"\r\n\r\nab',
    ],
  ])('refuses a malformed %s body', async (contentType, body) => {
    const headers = { 'content-type': contentType, [installIdHeader]: crypto.randomUUID() };

    const response = await fetch(`${await fixture.startServer()}/contributions`, {
      method: 'POST',
      headers,
      body,
    });

    expect(response.status).toBe(400);
  });

  it.each([
    ['4311501062448', 'invalidBarcode'],
    ['2406024003177', 'unsupportedBarcode'],
    ['9780306406157', 'unsupportedBarcode'],
  ])('refuses the barcode %s', async (refusedBarcode, code) => {
    const contributor = await startContributor();

    expect(await contributor.upload(refusedBarcode)).toMatchObject({
      status: 400,
      body: { error: { code } },
    });
  });

  it('stores photos upright and without EXIF or GPS', async () => {
    const photo = await sharp(await createJpeg('red', 64, 48))
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '4/1 36/1 0/1' } })
      .toBuffer();
    const contributor = await startContributor();

    await contributor.upload(barcode, { frontPhoto: photo, nutritionPhoto: photo, ingredientsPhoto: photo });

    const files = await fixture.listPhotoFiles();
    const metadata = await Promise.all(files.map(async (file) => sharp(await readFile(file)).metadata()));
    expect(metadata.map(({ width, exif }) => ({ width, exif }))).toEqual(Array(4).fill({ width: 48 }));
  });

  it('accepts exactly one of 20 concurrent contributions across two servers', async () => {
    const baseUrls = [await fixture.startServer(), await fixture.startServer()];

    const responses = await Promise.all(
      Array.from({ length: 20 }, (_, index) => createContributor(baseUrls[index % 2]).upload(barcode)),
    );

    const outcomes = responses.map(({ status, body }) => body.error?.code ?? status).sort();
    expect(outcomes).toEqual([202, ...Array(19).fill('alreadySubmitted')]);
    expect(await fixture.listPhotoFiles()).toHaveLength(4);
  });

  it('resumes when the same install repeats the upload', async () => {
    const contributor = await startContributor();

    const [first, second] = await Promise.all([contributor.upload(barcode), contributor.upload(barcode)]);

    expect(second).toMatchObject({ status: 202, body: { id: first.body.id } });
  });

  it('replaces the contribution when the same install uploads other photos', async () => {
    const contributor = await startContributor();
    const first = await contributor.upload(barcode);

    const second = await contributor.upload(barcode, { frontPhoto: await createJpeg('blue') });
    await runCleanup();

    expect((await contributor.getContribution(first.body.id)).status).toBe(404);
    expect(await fixture.listPhotoFiles()).toEqual(Array(4).fill(expect.stringContaining(second.body.id)));
  });

  it.each([
    ['29 minutes', 409],
    ['31 minutes', 202],
  ])('answers another install after %s with %d', async (interval, status) => {
    const baseUrl = await fixture.startServer();
    await createContributor(baseUrl).upload(barcode);
    await ageContributions(interval);

    expect((await createContributor(baseUrl).upload(barcode)).status).toBe(status);
  });

  it('allows 30 contributions a day for each install, across two servers', async () => {
    const first = await startContributor();
    const second = createContributor(await fixture.startServer(), first.installId);

    const responses = await Promise.all(
      Array.from({ length: 32 }, (_, index) => (index % 2 ? first : second).upload(createBarcode(index))),
    );

    const outcomes = responses.map(({ status, body }) => body.error?.code ?? status).sort();
    expect(outcomes).toEqual([...Array(30).fill(202), ...Array(2).fill('contributionLimitReached')]);
  });

  it('answers 503 and keeps no contribution or file when the photo store fails', async () => {
    const diskStore = createDiskPhotoStore(fixture.photoDirectory);
    const writePhoto = (key, jpeg) =>
      key.includes('ingredients') ? Promise.reject(new Error('ENOSPC')) : diskStore.writePhoto(key, jpeg);
    const contributor = await startContributor({ photoStore: { ...diskStore, writePhoto } });

    const response = await contributor.upload(barcode);

    expect(response).toMatchObject({ status: 503, body: { error: { code: 'photoStoreUnavailable' } } });
    expect(await fixture.query('SELECT FROM contributions')).toEqual([]);
    expect(await fixture.listPhotoFiles()).toEqual([]);
  });
});

describe('GET /images/:id.jpg', () => {
  it('answers 503 and logs the cause when the photo store fails', async () => {
    const diskStore = createDiskPhotoStore(fixture.photoDirectory);
    const photoStore = { ...diskStore, readPhoto: () => Promise.reject(new Error('Input/output error')) };
    const contributor = createContributor(await fixture.startServer({ photoStore, extractor: undefined }));
    const { imageUrl } = (await contributor.contribute(barcode)).body;

    const { status, body } = await contributor.send(imageUrl);

    expect([status, body.error.code]).toEqual([503, 'photoStoreUnavailable']);
    expect(fixture.getLogText()).toContain('Input/output error');
  });
});

describe('deleteExpiredData', () => {
  it('deletes an abandoned contribution and its photos after 7 days', async () => {
    const contributor = await startContributor();
    const { body } = await contributor.upload(barcode);
    await ageContributions('8 days');

    await runCleanup();

    expect((await contributor.getContribution(body.id)).status).toBe(404);
    expect(await fixture.listPhotoFiles()).toEqual([]);
  });

  it('keeps the photos of a submitted contribution', async () => {
    await (await startContributor()).contribute(barcode);
    await ageContributions('8 days');
    await fixture.query(`UPDATE photo_deletions SET delete_after = now()`);

    await runCleanup();

    expect(await fixture.listPhotoFiles()).toHaveLength(4);
  });
});
