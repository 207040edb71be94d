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

/** Characters that OCR or Spanish spelling confuses, mapped to one representative. */
const confusableCharacters: Record<string, string> = { l: 'i', '1': 'i', '0': 'o', v: 'b' };

function mergeConfusableCharacters(word: string): string {
  return word.replace(/[l10v]/g, (character) => confusableCharacters[character] ?? character);
}

/** Returns the key under which the singular, the plural and the spellings of `foldedWord` compare equal. */
export function createWordKey(foldedWord: string): string {
  return mergeConfusableCharacters(stemWord(foldedWord));
}

/** Returns the form in which edits are counted. It keeps more letters than the key, so it is stricter. */
export function createSpelling(foldedWord: string): string {
  return mergeConfusableCharacters(foldedWord.endsWith('s') ? foldedWord.slice(0, -1) : foldedWord);
}
