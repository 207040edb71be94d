import { findAdditive } from '../additives/index.ts';
import { createAdditiveTerm } from './lexicon.ts';
import type { PhraseMatch } from './match-longest-phrase.ts';
import type { Token } from './tokenize.ts';

const codePrefixes = new Set(['e', 'ins', 'sin']);
const prefixFillers = new Set(['n', 'no', 'nro', 'numero', '.', ':', '(']);
const quantityUnits = new Set('g gr gramos kg mg mcg ug ml cc cm ui iu ppm kcal cal calorias c'.split(' '));
const maxFillerCount = 2;
/** The range of the International Numbering System. */
const codeNumberPattern = /^(?:[1-9]\d\d|1[0-5]\d\d)$/;
/** A variant letter, a Roman subdivision, or both: "150d", "500ii", "160aii". */
const codeSuffixPattern = /^([a-h])?(?:i{1,3}|iv|vi{0,3})?$/;

/** Matches "E-471", "INS N°420", "S.I.N. 330" or "E (124". */
export function matchPrefixedCode(tokens: Token[], index: number): PhraseMatch | undefined {
  if (!codePrefixes.has(tokens[index]?.text ?? '')) return undefined;
  let numberIndex = index + 1;
  while (numberIndex <= index + maxFillerCount && prefixFillers.has(tokens[numberIndex]?.text ?? '')) {
    numberIndex++;
  }
  return matchCodeNumber(tokens, numberIndex);
}

/** Matches a code without a prefix. Only a listed additive counts, since the number may be anything. */
export function matchBareCode(tokens: Token[], index: number): PhraseMatch | undefined {
  const match = matchCodeNumber(tokens, index);
  return findAdditive(match?.term.additiveCode ?? '') ? match : undefined;
}

function matchCodeNumber(tokens: Token[], index: number): PhraseMatch | undefined {
  const numberToken = tokens[index];
  if (numberToken?.type !== 'number' || !codeNumberPattern.test(numberToken.text)) return undefined;
  const baseCode = `E${numberToken.text}`;

  const nextToken = tokens[index + 1];
  const suffix = codeSuffixPattern.exec(nextToken?.text ?? '-');
  const variantCode = baseCode + (suffix?.[1] ?? '');
  // In "E471 e INS 322", the detached "e" is a conjunction: E471e does not exist.
  if (suffix && findAdditive(variantCode))
    return { term: createAdditiveTerm(variantCode), endIndex: index + 2 };
  if (quantityUnits.has(nextToken?.text ?? '')) return undefined;
  return { term: createAdditiveTerm(baseCode), endIndex: index + 1 };
}
