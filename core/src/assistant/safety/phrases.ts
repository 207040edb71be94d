import { normalizeSearchText } from '../../language/index.ts';

/**
 * Phrases separated by commas, written in lower case without accents or apostrophes.
 *
 * - `a|b` is either word, and `a?` or `a|b?` is an optional word. `a_b` is two words within an alternative.
 * - `*` is any letters within a word, and `#` is a number.
 * - `...` is up to three words.
 * - `^` and `$` are the start and the end of the message.
 */
export type PhraseList = string;

const wordsByAbbreviation = new Map(
  Object.entries({
    q: 'que',
    k: 'que',
    ke: 'que',
    pa: 'para',
    xq: 'por que',
    pq: 'por que',
    kiero: 'quiero',
    toy: 'estoy',
  }),
);

/** Merges the spellings that writers confuse: a silent h, b and v, s and z, and repeated letters. */
function foldSpelling(text: string): string {
  return text
    .replace(/(?<![a-z*])h/g, '')
    .replace(/v/g, 'b')
    .replace(/z/g, 's')
    .replace(/([a-z])\1+/g, '$1');
}

/** Returns the form that a compiled list matches: `^`, each word and `$`, all enclosed in single spaces. */
export function normalizeMessage(message: string): string {
  const words = normalizeSearchText(message.replace(/['’´`]/g, ''))
    .replace(/(\d)([a-z])/g, '$1 $2')
    .split(' ')
    .map((word) => wordsByAbbreviation.get(word) ?? word);
  return ` ^ ${foldSpelling(words.join(' '))} $ `;
}

function compileToken(token: string): string {
  if (token === '...') return '(?: \\S+){0,3}?';
  const alternatives = token
    .replace(/\?$/, '')
    .replace(/[$^]/g, '\\$&')
    .replace(/_/g, ' ')
    .replace(/\*/g, '[a-z]*')
    .replace(/#/g, '\\d+');
  return `(?: (?:${alternatives}))${token.endsWith('?') ? '?' : ''}`;
}

export function compilePhrases(list: PhraseList): RegExp {
  const phrases = foldSpelling(list)
    .split(',')
    .map((phrase) => phrase.trim().split(/\s+/).map(compileToken).join(''));
  return new RegExp(`(?:${phrases.join('|')})(?= )`, 'g');
}

/** Turns alternatives that are separated by white space into one token of a phrase. */
export function joinAlternatives(words: string): string {
  return words.trim().split(/\s+/).join('|');
}
