import type { LabelTranscription, PhotoStep } from '@pilas/core/contribution';
import type { ModelResult } from '../model/model-client.ts';

/** One JPEG for each step. */
export type LabelPhotos = Record<PhotoStep, Buffer>;

export interface Extractor {
  /** `signal` aborts when the server shuts down. */
  transcribeLabel(photos: LabelPhotos, signal?: AbortSignal): Promise<ModelResult<LabelTranscription>>;
}
