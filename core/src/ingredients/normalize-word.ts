const combiningMarks = /[\u0300-\u036f]/g;
const nonAsciiCharacter = /[^ -~]/;

/** Removes letter case and accents. */
export function foldText(text: string): string {
  const lowercaseText = text.toLowerCase();
  if (!nonAsciiCharacter.test(lowercaseText)) return lowercaseText;
  return lowercaseText.normalize('NFKD').replace(combiningMarks, '');
}

/** Reduces a singular and its plural to one stem: "nuez" and "nueces" to "nuec". */
function stemWord(word: string): string {
  let stem = word;
  if (stem.length > 3 && stem.endsWith('s') && !stem.endsWith('ss')) stem = stem.slice(0, -1);
  if (stem.length > 3 && stem.endsWith('e')) return stem.slice(0, -1);
  if (stem.length > 3 && stem.endsWith('y')) return `${stem.slice(0, -1)}i`;
  return stem.endsWith('z') ? `${stem.slice(0, -1)}c` : stem;
}

const confusableCharacter = /[l10v]/;

/** Maps the characters that OCR or Spanish spelling confuses to one representative. */
function mergeConfusableCharacters(word: string): string {
  if (!confusableCharacter.test(word)) return word;
  return word.replace(/[l1]/g, 'i').replace(/0/g, 'o').replace(/v/g, 'b');
}

/** Returns the key under which the singular, the plural and the spellings of `foldedWord` compare equal. */
export function createWordKey(foldedWord: string): string {
  return mergeConfusableCharacters(stemWord(foldedWord));
}

/** Returns the form in which edits are counted. It keeps more letters than the key, so it is stricter. */
export function createSpelling(foldedWord: string): string {
  return mergeConfusableCharacters(foldedWord.endsWith('s') ? foldedWord.slice(0, -1) : foldedWord);
}

interface NormalizedWord {
  text: string;
  key: string;
}

/** Labels repeat a few thousand words, and normalizing them is the largest cost of an analysis. */
const normalizedWords = new Map<string, NormalizedWord>();
const maxCachedWordCount = 10_000;
/** A longer substring would keep its whole source text in memory. */
const maxCachedWordLength = 12;

/** Folds `word`, removes the periods of an abbreviation, and derives its key. */
export function normalizeWord(word: string): NormalizedWord {
  const cachedWord = normalizedWords.get(word);
  if (cachedWord) return cachedWord;

  const text = foldText(word.replace(/\./g, ''));
  const normalizedWord = { text, key: createWordKey(text) };
  if (normalizedWords.size === maxCachedWordCount) normalizedWords.clear();
  if (word.length <= maxCachedWordLength) normalizedWords.set(word, normalizedWord);
  return normalizedWord;
}
