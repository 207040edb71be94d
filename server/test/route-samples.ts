import { emptyHealthProfile } from '@pilas/core/alerts';
import { listRevisions } from '../src/contributions/revision-repository.ts';
import { removeProduct } from '../src/moderation/decisions.ts';
import { createEditBody } from '../src/moderation/edit-form.ts';
import { saveProduct } from '../src/products/product-repository.ts';
import { buildProductRecord, createBarcode } from './build-product-record.ts';
import { completeDraft, createContributor, createJpeg } from './contributor.ts';
import { moderatorPassword } from './moderator.ts';
import type { TestDatabase } from './test-database.ts';

/** The parts of a valid request. At most one of `json`, `form` and `multipart` is set. */
export interface RouteSample {
  params?: object;
  query?: object;
  json?: object;
  form?: object;
  multipart?: object;
  installId?: string;
}

let serialNumber = 0;
const createNextBarcode = () => createBarcode(++serialNumber);

/** Returns, for each "METHOD /pattern", a function that stores what a valid request needs and describes it. */
export function listRouteSamples(baseUrl: string, { pool }: TestDatabase) {
  const storeProduct = async () => {
    const { barcode } = await saveProduct(pool, buildProductRecord({ barcode: createNextBarcode() }));
    return { barcode };
  };
  const storeUpload = async () => {
    const contributor = createContributor(baseUrl);
    const { id } = (await contributor.upload(createNextBarcode())).body;
    return { params: { id }, installId: contributor.installId };
  };
  const storeSubmission = async () => ({
    id: (await createContributor(baseUrl).contribute(createNextBarcode())).id,
  });
  const editForm = { ...createEditBody(buildProductRecord()), allergenTags: ['milk'], traceTags: ['soy'] };
  const unusedId = '00000000-0000-4000-8000-000000000000';

  const samples: Record<string, () => RouteSample | Promise<RouteSample>> = {
    'GET /health': () => ({}),
    'GET /openapi.json': () => ({}),
    'GET /categories': () => ({}),
    'GET /scoring-rules': () => ({}),
    'GET /products': () => ({ query: { q: 'arepa', categoryId: 'sodas', cursor: '0-95200000' } }),
    'GET /products/:barcode': async () => ({ params: await storeProduct() }),
    'GET /products/:barcode/alternatives': async () => ({
      params: await storeProduct(),
      query: { limit: 5 },
    }),
    'GET /images/:id.jpg': async () => ({ params: await storeSubmission() }),
    'POST /assistant': async () => ({
      json: {
        ...(await storeProduct()),
        message: '¿Tiene mucho sodio?',
        language: 'es',
        previousMessages: [{ role: 'user', text: 'Hola' }],
        healthProfile: { ...emptyHealthProfile, allergens: ['milk'] },
      },
    }),
    'POST /reports': async () => ({
      json: { ...(await storeProduct()), kind: 'assistantReply', reason: 'other', note: 'Mal', reply: 'Sí' },
    }),
    'POST /contributions': async () => {
      const photo = new Blob([await createJpeg()]);
      const photos = { frontPhoto: photo, nutritionPhoto: photo, ingredientsPhoto: photo };
      return { multipart: { barcode: createNextBarcode(), ...photos } };
    },
    'GET /contributions/:id': storeUpload,
    'POST /contributions/:id/submit': async () => ({
      ...(await storeUpload()),
      json: { ...completeDraft, quantity: '35 g', servingSize: 35, isLiquid: false, preparation: 'asSold' },
    }),

    'GET /moderation': () => ({}),
    'GET /moderation/login': () => ({}),
    'POST /moderation/login': () => ({ form: { password: moderatorPassword } }),
    'POST /moderation/logout': () => ({ form: {} }),
    'POST /moderation/reports/:id/resolve': () => ({ params: { id: unusedId }, form: {} }),
    'POST /moderation/blocks/:id/remove': () => ({ params: { id: unusedId }, form: {} }),
    'GET /moderation/photos/:id/:variant': async () => ({
      params: { ...(await storeSubmission()), variant: 'front' },
    }),
    'GET /moderation/contributions/:id': async () => ({ params: await storeSubmission() }),
    'GET /moderation/contributions/:id/edit': async () => ({ params: await storeSubmission() }),
    'POST /moderation/contributions/:id/edit': async () => ({
      params: await storeSubmission(),
      form: editForm,
    }),
    'GET /moderation/products': async () => ({ query: await storeProduct() }),
    'GET /moderation/products/:barcode': async () => ({ params: await storeProduct() }),
    'GET /moderation/products/:barcode/edit': async () => ({ params: await storeProduct() }),
    'POST /moderation/products/:barcode/edit': async () => ({ params: await storeProduct(), form: editForm }),
    'POST /moderation/products/:barcode/hide': async () => ({ params: await storeProduct(), form: {} }),
    'POST /moderation/products/:barcode/revisions/:id/restore': async () => {
      const { barcode } = await storeProduct();
      await removeProduct(pool, barcode);
      const revision = (await listRevisions(pool, barcode)).at(-1);
      return { params: { barcode, id: revision?.id }, form: {} };
    },
  };
  for (const action of ['approve', 'reject', 'block']) {
    samples[`POST /moderation/contributions/:id/${action}`] = async () => ({
      params: await storeSubmission(),
      form: {},
    });
  }
  for (const queue of ['products', 'corrections', 'reports', 'blocks']) {
    samples[`GET /moderation/queue/${queue}`] = () => ({ query: { page: 1, notice: 'approved' } });
  }
  for (const asset of ['base.css', 'components.css', 'mark.svg', 'fredoka.ttf']) {
    samples[`GET /moderation/assets/${asset}`] = () => ({});
  }
  return samples;
}
