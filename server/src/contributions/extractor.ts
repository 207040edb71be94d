import type { LabelTranscription } from '@pilas/core/contribution';
import type { ModelResult } from '../model/model-client.ts';
import type { LabelPhotos } from '../photos/contribution-photos.ts';

export interface Extractor {
  /** `signal` aborts when the server shuts down. */
  transcribeLabel(photos: LabelPhotos, signal?: AbortSignal): Promise<ModelResult<LabelTranscription>>;
}
