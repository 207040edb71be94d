import type { FastifyReply } from 'fastify';
import type pg from 'pg';
import { z } from 'zod';
import { listPendingContributions, type Contribution } from '../contributions/contribution-repository.ts';
import { applyAllFields } from '../contributions/product-changes.ts';
import { findTrustedRecord } from '../contributions/revision-repository.ts';
import type { HttpServer } from '../http/create-http-server.ts';
import { HttpError } from '../http/http-error.ts';
import { photoVariants, readStoredPhoto } from '../photos/contribution-photos.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import {
  approveContribution,
  blockInstall,
  getPendingContribution,
  rejectContribution,
} from './decisions.ts';
import { describeValues } from './describe-values.ts';
import {
  createEditBody,
  editBodySchema,
  editFormOptions,
  parseEditBody,
  type EditBody,
} from './edit-form.ts';
import { listSubmissions } from './moderation-repository.ts';
import { moderationPath, redirectTo, renderPage } from './render.ts';

const params = z.object({ id: z.uuid().toLowerCase() });

function getQueuePath({ hasPendingCorrection }: Contribution): string {
  return hasPendingCorrection ? '/queue/corrections' : '/queue/products';
}

export function registerContributionPages(server: HttpServer, pool: pg.Pool, photoStore: PhotoStore): void {
  /** `record` is the product as an approval would leave it. */
  async function loadProposal(id: string) {
    const contribution = await getPendingContribution(pool, id);
    const previous = await findTrustedRecord(pool, contribution.barcode);
    return { contribution, previous, record: applyAllFields(previous, contribution) };
  }

  async function renderEditor(reply: FastifyReply, id: string, form?: EditBody, errors = {}) {
    const { record } = await loadProposal(id);
    return renderPage(reply, pool, 'edit', {
      ...editFormOptions,
      record,
      form: form ?? createEditBody(record),
      errors,
      photoSetId: id,
      parentPath: `${moderationPath}/contributions/${id}`,
      submitLabel: 'Guardar y aprobar',
    });
  }

  server.get('/contributions/:id', { schema: { params } }, async ({ params: { id } }, reply) => {
    const { contribution, previous, record } = await loadProposal(id);
    const { barcode, installId, extraction } = contribution;
    const servingColumn = extraction?.servingColumn;
    return renderPage(reply, pool, 'contribution', {
      contribution,
      previous,
      record,
      queuePath: `${moderationPath}${getQueuePath(contribution)}`,
      values: await describeValues(pool, record, { previous, servingColumn }),
      pendingCount: (await listPendingContributions(pool, barcode)).length,
      submissions: await listSubmissions(pool, installId),
    });
  });

  const decisions = [
    {
      action: 'approve',
      notice: 'approved',
      decide: ({ id }: Contribution) => approveContribution(pool, id),
    },
    { action: 'reject', notice: 'rejected', decide: ({ id }: Contribution) => rejectContribution(pool, id) },
    {
      action: 'block',
      notice: 'blocked',
      decide: ({ installId }: Contribution) => blockInstall(pool, installId),
    },
  ] as const;

  for (const { action, notice, decide } of decisions) {
    server.post(`/contributions/:id/${action}`, { schema: { params } }, async ({ params: { id } }, reply) => {
      const contribution = await getPendingContribution(pool, id);
      await decide(contribution);
      return redirectTo(reply, getQueuePath(contribution), notice);
    });
  }

  server.get('/contributions/:id/edit', { schema: { params } }, ({ params: { id } }, reply) =>
    renderEditor(reply, id),
  );

  server.post(
    '/contributions/:id/edit',
    { schema: { params, body: editBodySchema } },
    async ({ params: { id }, body }, reply) => {
      const result = parseEditBody(body);
      if (result.status === 'invalid') return renderEditor(reply.code(400), id, body, result.errors);
      const contribution = await getPendingContribution(pool, id);
      await approveContribution(pool, id, result.edit);
      return redirectTo(reply, getQueuePath(contribution), 'approved');
    },
  );

  server.get(
    '/photos/:id/:variant',
    { schema: { params: params.extend({ variant: z.enum(photoVariants) }) } },
    async ({ params: { id, variant } }, reply) => {
      const jpeg = await readStoredPhoto(photoStore, id, variant);
      if (!jpeg) throw new HttpError(404, 'notFound', 'The photo store has no such photo');
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
