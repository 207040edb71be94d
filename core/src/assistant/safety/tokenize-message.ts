import { normalizeSearchText } from '../../language/index.ts';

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
    nopuedo: 'no puedo',
  }),
);

/** Merges the spellings that writers confuse: an initial h, b and v, s and z, and repeated letters. */
export function foldSpelling(text: string): string {
  return text
    .replace(/(?<![a-z*])h(?=[a-z])/g, '')
    .replace(/v/g, 'b')
    .replace(/z/g, 's')
    .replace(/([a-z])\1+/g, '$1');
}

/** Returns the normalized words of `message`, between the markers `^` and `$`. `¿` precedes a question. */
export function tokenizeMessage(message: string): string[] {
  const words = normalizeSearchText(message.replace(/['’´`]/g, ''))
    .replace(/(\d)([a-z])/g, '$1 $2')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .split(' ')
    .map((word) => wordsByAbbreviation.get(word) ?? word);
  const startMarkers = /[¿?]/.test(message) ? '¿ ^' : '^';
  return foldSpelling(`${startMarkers} ${words.join(' ')} $`).split(' ');
}
