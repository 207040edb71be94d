/** Comma-separated phrases. They match in any letter case, with or without accents and plural endings. */
export type PhraseList = string;

/** Returns the stemmed words of `text`, so that "Panes" and "pan" are equal. Digits are dropped. */
export function splitWords(text: string): string[] {
  const words =
    text
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z]+/g) ?? [];
  return words.map((word) => (word.length > 3 ? word.replace(/es?$|s$/, '') : word));
}

export function parsePhrases(list: PhraseList): string[] {
  return list
    .split(',')
    .map((phrase) => splitWords(phrase).join(' '))
    .filter(Boolean);
}

/** Returns a predicate that tells whether `words` contains any phrase of `list`. */
export function createPhraseMatcher(list: PhraseList): (words: string[]) => boolean {
  const phrases = parsePhrases(list).map((phrase) => ` ${phrase} `);
  return (words) => {
    const text = ` ${words.join(' ')} `;
    return phrases.some((phrase) => text.includes(phrase));
  };
}
