import { hasKind, type Phrase } from './term.ts';

/** No complete list ends with one of these words. */
const danglingEntryNames = new Set(['de', 'y', 'con', 'etc']);
const boundaryKinds = [
  'open',
  'close',
  'period',
  'and',
  'containsMarker',
  'traceMarker',
  'noticeMarker',
] as const;

/** Tests whether the text of `phrases` has lost its beginning or its end, which may have named an allergen. */
export function isTruncated(phrases: Phrase[]): boolean {
  return phrases[0]?.term.entryName === 'de' || endsMidSentence(phrases) || endsInsideBrackets(phrases);
}

function endsMidSentence(phrases: Phrase[]): boolean {
  const lastPhrase = phrases.filter((phrase) => !hasKind(phrase, ['period', 'comma', 'colon'])).at(-1);
  if (!lastPhrase || lastPhrase.statement === 'notice') return false;
  if (lastPhrase.term.kind === 'traceMarker') {
    // "Puede contener trazas." may close a warning that has already named its allergens.
    return !phrases.some(({ statement, term }) => statement === 'traces' && term.allergens);
  }
  return lastPhrase.term.kind === 'containsMarker' || danglingEntryNames.has(lastPhrase.term.entryName ?? '');
}

/** A period, a closing "y" or a later statement shows that OCR lost only the closing bracket. */
function endsInsideBrackets(phrases: Phrase[]): boolean {
  const lastBoundary = phrases.filter((phrase) => hasKind(phrase, boundaryKinds)).at(-1);
  return lastBoundary?.term.kind === 'open' && lastBoundary.statement === 'ingredients';
}
