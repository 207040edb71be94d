import type { AssistantRequest, Product } from '@pilas/core/api';
import type { Referral } from '@pilas/core/assistant';
import type { ModelResult } from '../model/model-client.ts';

/** Everything that a model may see. It has no install id and no address. */
export interface AssistantQuestion extends Omit<AssistantRequest, 'barcode'> {
  product: Product;
  alternatives: Product[];
}

export type AssistantAnswer = { referral: null; reply: string } | { referral: Referral };

export interface Assistant {
  /** A failure is a result, not a rejection. */
  answerQuestion(question: AssistantQuestion): Promise<ModelResult<AssistantAnswer>>;
}
