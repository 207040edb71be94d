import type { LocalizedText } from '../language/index.ts';
import type { Category } from './types.ts';

/** A leaf without an `illustration` inherits that of its group. */
export type LeafDefinition = LocalizedText &
  Partial<Pick<Category, 'illustration' | 'notRatedReason' | 'minimallyProcessedKind'>>;

/** The data format of a parent category and its leaves, which are keyed by id. */
export interface CategoryGroup extends Pick<Category, 'id' | 'name' | 'illustration'> {
  leaves: Record<string, LeafDefinition>;
}
