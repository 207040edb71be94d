import { findAdditive } from '../additives/index.ts';
import { createAdditiveTerm } from './additive-terms.ts';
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
  const nextText = tokens[index + 1]?.text ?? '';
  const suffix = nextText === '' ? null : codeSuffixPattern.exec(nextText);
  // In "E472 E330", the second "E" starts the next code.
  const startsNextCode = nextText === 'e' && tokens[index + 2]?.type === 'number';
  if (quantityUnits.has(nextText) && !isVariant(numberToken.text, nextText)) return undefined;

  const hasSuffix = suffix !== null && !startsNextCode;
  const code = `E${numberToken.text}${hasSuffix ? (suffix[1] ?? '') : ''}`;
  return {
    term: createAdditiveTerm(findAdditive(code)?.code ?? code),
    endIndex: index + (hasSuffix ? 2 : 1),
  };
}

/** Tells the variant in "E161g" from the unit in "200 g". */
function isVariant(number: string, letter: string): boolean {
  return findAdditive(`E${number}${letter}`)?.code === `E${number}${letter}`;
}
