import { convertTranscription } from '@pilas/core/contribution';
import type { FastifyBaseLogger } from 'fastify';
import type { Queryable } from '../database/pool.ts';
import { incrementDailyCount } from '../model/daily-counter.ts';
import { readPhotos } from '../photos/contribution-photos.ts';
import type { PhotoStore } from '../photos/photo-store.ts';
import {
  findContribution,
  saveExtractionOutcome,
  type ExtractionOutcome,
} from './contribution-repository.ts';
import type { ExtractionJob } from './extraction-queue.ts';
import type { Extractor } from './extractor.ts';

export interface ExtractionServices {
  pool: Queryable;
  photoStore: PhotoStore;
  extractor: Extractor | undefined;
  dailyCallLimit: number;
  log: FastifyBaseLogger;
}

/** Moves a contribution from `processing` to `review` or `rejected`. Running it twice is harmless. */
export async function runExtraction(services: ExtractionServices, job: ExtractionJob): Promise<void> {
  const contribution = await findContribution(services.pool, job.contributionId);
  if (contribution?.status !== 'processing') return;

  const outcome = await extractLabel(services, job);
  if (!job.signal.aborted) await saveExtractionOutcome(services.pool, contribution.id, outcome);
}

async function extractLabel(
  { pool, photoStore, extractor, dailyCallLimit, log }: ExtractionServices,
  { contributionId, isLastAttempt, signal }: ExtractionJob,
): Promise<ExtractionOutcome> {
  if (!extractor) return { emptyDraftReason: 'notConfigured' };
  if (isLastAttempt) return { emptyDraftReason: 'modelUnavailable' };

  const photos = await readPhotos(photoStore, contributionId);
  if (!(await incrementDailyCount(pool, { scope: 'extractorCalls' }, dailyCallLimit))) {
    return { emptyDraftReason: 'dailyLimitReached' };
  }
  const result = await extractor.transcribeLabel(photos, signal);
  if (result.status === 'failed') {
    log.warn({ reason: result.reason, httpStatus: result.httpStatus }, 'Label extraction failed');
    return { emptyDraftReason: result.reason };
  }
  const { rejectionReason } = result.value;
  return rejectionReason ? { rejectionReason } : { extraction: convertTranscription(result.value) };
}
