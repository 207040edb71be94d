import multipart from '@fastify/multipart';
import type { RateLimitOptions } from '@fastify/rate-limit';
import {
  contributionResponseSchema,
  createContributionResponseSchema,
  errorResponseSchema,
  submitContributionResponseSchema,
  type ContributionResponse,
} from '@pilas/core/api';
import { emptyDraft, productDraftSchema, type Extraction } from '@pilas/core/contribution';
import { z } from 'zod';
import type { HttpServer } from '../http/create-http-server.ts';
import { getOwnContribution } from './contribution-access.ts';
import type { Contribution } from './contribution-repository.ts';
import { createContribution, type UploadServices } from './create-contribution.ts';
import { readUpload } from './read-upload.ts';
import { submitContribution } from './submit-contribution.ts';

const paramsSchema = z.object({ id: z.guid() });
const emptyExtraction: Extraction = { extracted: emptyDraft, labelBasis: 'per100', servingColumn: null };

export async function registerContributionRoutes(
  server: HttpServer,
  services: UploadServices,
  uploadRateLimit: RateLimitOptions,
): Promise<void> {
  const { pool } = services;
  await server.register(multipart);

  server.post(
    '/contributions',
    {
      config: { rateLimit: uploadRateLimit },
      schema: {
        summary: 'Upload three label photos',
        description:
          'Multipart fields: barcode, and the JPEGs frontPhoto, nutritionPhoto and ingredientsPhoto.',
        consumes: ['multipart/form-data'],
        response: { 202: createContributionResponseSchema, default: errorResponseSchema },
      },
    },
    async (request, reply) => {
      const { id, status } = await createContribution(services, request.installId, await readUpload(request));
      return reply.code(202).send({ id, status });
    },
  );

  server.get(
    '/contributions/:id',
    {
      schema: {
        summary: "Get the status and extracted draft of the install's contribution",
        params: paramsSchema,
        response: { 200: contributionResponseSchema, default: errorResponseSchema },
      },
    },
    async ({ params, installId }, reply) => {
      const contribution = await getOwnContribution(pool, params.id, installId);
      return reply.header('cache-control', 'no-store').send(toResponse(contribution));
    },
  );

  server.post(
    '/contributions/:id/submit',
    {
      schema: {
        summary: 'Publish the reviewed draft',
        params: paramsSchema,
        body: productDraftSchema,
        response: { 200: submitContributionResponseSchema, default: errorResponseSchema },
      },
    },
    ({ params, installId, body }) => submitContribution(pool, { id: params.id, installId, draft: body }),
  );
}

function toResponse(contribution: Contribution): ContributionResponse {
  const { status, extraction, emptyDraftReason, rejectionReason, hasPendingCorrection } = contribution;
  switch (status) {
    case 'processing':
      return { status };
    case 'review':
      return { status, ...(extraction ?? emptyExtraction), emptyDraftReason };
    case 'published':
      return { status, hasPendingCorrection };
    case 'rejected':
      return { status, rejectionReason: rejectionReason ?? 'moderator' };
  }
}
