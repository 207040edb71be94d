import { barcodeSchema } from '@pilas/core/api';
import { isUnmoderated } from '@pilas/core/contribution';
import type { FastifyReply } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { listPendingContributions } from '../contributions/contribution-repository.ts';
import { listRevisions } from '../contributions/revision-repository.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { HttpError } from '../http/http-error.ts';
import { findProductRecord } from '../products/product-repository.ts';
import { listOpenReports } from '../reports/report-repository.ts';
import { canRestore, editProduct, getEditableRecord, removeProduct, restoreRevision } from './decisions.ts';
import { describeValues } from './describe-values.ts';
import {
  createEditBody,
  editBodySchema,
  editFormOptions,
  parseEditBody,
  type EditBody,
} from './edit-form.ts';
import { findLatestPhotoSet } from './moderation-repository.ts';
import { moderationPath, redirectTo, renderPage } from './render.ts';

const params = z.object({ barcode: barcodeSchema });
const maxReportCount = 20;

export function registerProductPages(server: HttpServer, pool: pg.Pool): void {
  async function renderEditor(reply: FastifyReply, barcode: string, form?: EditBody, errors = {}) {
    const record = await getEditableRecord(pool, barcode);
    return renderPage(reply, pool, 'edit', {
      ...editFormOptions,
      record,
      form: form ?? createEditBody(record),
      errors,
      photoSetId: await findLatestPhotoSet(pool, barcode),
      parentPath: `${moderationPath}/products/${barcode}`,
      submitLabel: 'Guardar cambios',
    });
  }

  server.get('/products', { schema: { querystring: params } }, ({ query }, reply) =>
    redirectTo(reply, `/products/${query.barcode}`),
  );

  server.get('/products/:barcode', { schema: { params } }, async ({ params: { barcode } }, reply) => {
    const record = await findProductRecord(pool, barcode);
    if (!record) throw new HttpError(404, 'notFound', 'No product has this barcode');
    return renderPage(reply, pool, 'product', {
      record,
      canRestore,
      hasBadge: isUnmoderated(record),
      values: await describeValues(pool, record),
      photoSetId: await findLatestPhotoSet(pool, barcode),
      pendingContributions: await listPendingContributions(pool, barcode),
      reports: await listOpenReports(pool, { barcode, limit: maxReportCount }),
      revisions: await listRevisions(pool, barcode),
    });
  });

  server.get('/products/:barcode/edit', { schema: { params } }, ({ params: { barcode } }, reply) =>
    renderEditor(reply, barcode),
  );

  server.post(
    '/products/:barcode/edit',
    { schema: { params, body: editBodySchema } },
    async ({ params: { barcode }, body }, reply) => {
      const result = parseEditBody(body);
      if (result.status === 'invalid') return renderEditor(reply.code(400), barcode, body, result.errors);
      await editProduct(pool, barcode, result.edit);
      return redirectTo(reply, `/products/${barcode}`, 'saved');
    },
  );

  server.post('/products/:barcode/hide', { schema: { params } }, async ({ params: { barcode } }, reply) => {
    await removeProduct(pool, barcode);
    return redirectTo(reply, `/products/${barcode}`, 'hidden');
  });

  server.post(
    '/products/:barcode/revisions/:id/restore',
    { schema: { params: params.extend({ id: z.coerce.number().int() }) } },
    async ({ params: { barcode, id } }, reply) => {
      await restoreRevision(pool, barcode, id);
      return redirectTo(reply, `/products/${barcode}`, 'restored');
    },
  );
}
