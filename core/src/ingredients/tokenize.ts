import { createWordKey, normalizeWord } from './normalize-word.ts';
import type { TextSpan } from './types.ts';

export interface Token extends TextSpan {
  type: 'word' | 'number' | 'punctuation';
  /** Lowercase, without accents. */
  text: string;
  /** The value that is compared with the vocabulary. */
  key: string;
}

const letter = 'a-zA-ZÀ-ÖØ-öø-ɏ\\u0300-\\u036f\\u0370-\\u1fff\\u3040-\\ud7ff\\ufb00-\\ufb06';
const tokenPattern = new RegExp(
  [
    // Ignored: an HTML entity, "FD&C", a percentage other than 0, and the mark in "No. 5" or "no, 5".
    '(&(?:#\\d+|quot|apos|lt|gt|amp|nbsp);|\\b[fF]\\.?[dD]\\.? ?(?:&amp;|[&yY8])? ?[cC](?![a-mo-zA-MO-Z])\\.?|(?!0 ?%)\\d{1,3}(?:[.,]\\d{1,4})? ?%|(?<=\\b[nN](?:[oO°º]|ro|RO)?)[.,]{1,2}(?= ?\\d))',
    // A dotted abbreviation ("S.I.N."), or a word in which OCR may have read a letter as 0 or 1.
    `((?:[a-zA-Z]\\.){2,5}[a-zA-Z](?![${letter}])|[${letter}]+(?:[01][${letter}]+)*)`,
    // A separator that precedes three digits divides two additive codes.
    '(\\d+(?:[.,]\\d{1,2}(?!\\d))?)',
    '[,;.:()[\\]{}/&+•·|!?\\n]| [-–—] ',
  ].join('|'),
  'g',
);

const punctuationKeys = new Map(
  Object.entries({ ',': ',;•·|', '.': '.!?', ':': ':', '(': '([{', ')': ')]}', '/': '/&+' }).flatMap(
    ([key, characters]) => [...characters].map((character) => [character, key] as const),
  ),
);

export function createWordToken(text: string, start: number, end: number): Token {
  return { type: 'word', text, key: createWordKey(text), start, end };
}

/** Splits `text` into words, numbers and punctuation. Other characters only separate tokens. */
export function tokenize(text: string): Token[] {
  const tokens: Token[] = [];
  const hasCommas = /,(?!\d)/.test(text);
  for (const match of text.matchAll(tokenPattern)) {
    const { 0: matchedText, 1: ignoredText, 2: word, 3: number } = match;
    if (ignoredText) continue;
    const start = match.index;
    const end = start + matchedText.length;
    if (word) {
      const { text: foldedWord, key } = normalizeWord(word);
      tokens.push({ type: 'word', text: foldedWord, key, start, end });
    } else if (number) {
      tokens.push({ type: 'number', text: number, key: number, start, end });
    } else {
      const key = getPunctuationKey(text, { start, end }, hasCommas);
      if (key) tokens.push({ type: 'punctuation', text: matchedText, key, start, end });
    }
  }
  return tokens;
}

function getPunctuationKey(text: string, { start, end }: TextSpan, hasCommas: boolean): string | undefined {
  const key = punctuationKeys.get(text.slice(start, end));
  // OCR often reads a comma as a period, which a lowercase letter or a bracket then follows.
  if (key === '.' && /^ ?[a-zà-ÿ(]/.test(text.slice(end, end + 2))) return ',';
  if (key) return key;

  // A line break or a dash separates items only in a list without commas, and not next to "de".
  const isInsidePhrase =
    /\bde\s*$/i.test(text.slice(Math.max(0, start - 4), start)) || /^de\b/i.test(text.slice(end, end + 3));
  return hasCommas || isInsidePhrase ? undefined : ',';
}
