const maxWordLength = 30;
const maxWordCount = 30;

const stopWords = new Set('a al and con de del e el en la las los of para the with x y'.split(' '));

/** Spellings that are all in common use, so that none ranks as a typo of another. */
const canonicalSpellings = new Map([
  ['yogurt', 'yogur'],
  ['yogurth', 'yogur'],
  ['yoghurt', 'yogur'],
  ['yogourt', 'yogur'],
  ['yogure', 'yogur'],
  ['mozarella', 'mozzarella'],
  ['soja', 'soya'],
]);

/**
 * Splits `text` into distinct lower-case words without accents. A percentage is one word, and other punctuation
 * separates words, so a word needs no escaping in a tsquery. Stop words are dropped unless nothing else is left.
 */
export function splitWords(text: string): string[] {
  const plainText = text
    .replace(/['’´`™]/g, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(/\p{M}/gu, '');
  const words = (plainText.match(/\p{L}+|\p{N}+(?: ?%)?/gu) ?? []).map(normalizeLength);
  const contentWords = words.filter((word) => !stopWords.has(word));
  return [...new Set(contentWords.length > 0 ? contentWords : words)].slice(0, maxWordCount);
}

function normalizeLength(word: string): string {
  return (word.length > maxWordLength ? [...word].slice(0, maxWordLength).join('') : word).replace(' ', '');
}

/** Returns the form in which `word` is indexed: without a plural s, and in its canonical spelling. */
export function toStem(word: string): string {
  const singular = word.length > 3 && word.endsWith('s') ? word.slice(0, -1) : word;
  return canonicalSpellings.get(singular) ?? singular;
}

export function listStems(text: string | null): string[] {
  return [...new Set(splitWords(text ?? '').map(toStem))];
}

const soundsBySpelling: Record<string, string> = {
  ch: 'X',
  sh: 'X',
  ph: 'f',
  ll: 'i',
  y: 'i',
  ce: 'se',
  ci: 'si',
  z: 's',
  qu: 'k',
  q: 'k',
  c: 'k',
  ge: 'je',
  gi: 'ji',
  v: 'b',
  w: 'u',
  h: '',
};
const spellingPattern = new RegExp(Object.keys(soundsBySpelling).join('|'), 'g');

/** Returns a key that words share when they sound alike in Colombian Spanish: "arros" and "arroz". */
export function toPhoneticKey(word: string): string {
  return word
    .replace(spellingPattern, (spelling) => soundsBySpelling[spelling] ?? spelling)
    .replace(/(\D)\1+/g, '$1')
    .replace(/(?<=..)s$/, '');
}
