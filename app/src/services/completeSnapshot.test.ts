import { buildProduct } from '../../../test/fixtures/build-product';
import { createTestContext } from '../../test/createTestContext';
import { createTextResponse } from '../../test/fakeApi';
import { findScanRecord } from '../storage/scanRecords';
import { findThumbnailDataUri } from '../storage/thumbnails';
import { completeSnapshot } from './completeSnapshot';

const product = buildProduct({ categoryId: 'arepas', imageUrl: '/images/product.jpg' });
const alternative = buildProduct({ barcode: '9520000000028', imageUrl: '/images/alternative.jpg' });

const imageResponse = {
  ok: true,
  headers: new Map([['content-type', 'image/jpeg']]),
  arrayBuffer: async () => Uint8Array.of(1, 2, 3).buffer,
};

async function completeWithImageResponse(response) {
  const context = await createTestContext({
    history: [{ product }],
    alternatives: { [product.barcode]: [alternative] },
  });
  context.fakeApi.addRoute('GET', /^\/images/, () => response);
  await completeSnapshot(context, product.barcode, jest.fn());
  return context.database;
}

it('stores the alternatives', async () => {
  const database = await completeWithImageResponse(imageResponse);

  expect((await findScanRecord(database, product.barcode)).alternatives).toEqual([alternative]);
});

it.each([product.imageUrl, alternative.imageUrl])('stores the thumbnail %s', async (imageUrl) => {
  const database = await completeWithImageResponse(imageResponse);

  expect(await findThumbnailDataUri(database, imageUrl)).toBe('data:image/jpeg;base64,AQID');
});

it('stores no thumbnail when the response is not an image', async () => {
  const database = await completeWithImageResponse(createTextResponse('<html>Log in</html>'));

  expect(await findThumbnailDataUri(database, product.imageUrl)).toBeNull();
});
