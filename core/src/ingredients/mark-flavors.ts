import { hasKind, skipKinds, type Phrase } from './term.ts';

const maxBracketedFlavorCount = 3;

/** Marks the foods that only name a flavor: "sabor a queso", "sabor artificial (pollo)", "butter flavored". */
export function markFlavors(phrases: Phrase[]): void {
  phrases.forEach(({ term }, index) => {
    if (term.kind === 'flavorSuffix') markUnlessAllergenSource(phrases[index - 1]);
    if (term.kind !== 'flavor') return;

    const nameIndex = skipKinds(phrases, index + 1, ['flavorQualifier', 'link']);
    const name = phrases[nameIndex];
    const connectingPhrases = phrases.slice(index + 1, nameIndex);
    if (name?.term.kind === 'open') listBracketedNames(phrases, nameIndex).forEach(markUnlessAllergenSource);
    // Without a link, a comma may have been lost: "sabor artificial leche entera".
    else if (!hasKind(connectingPhrases.at(-1), ['link'])) markUnlessAllergenSource(name);
    else if (name?.term.isCompound || !introducesSource(connectingPhrases)) markFlavorName(name);
  });
}

/** "Sabor a maní" imitates peanut, and "sabor natural de maní" is made from it. */
function introducesSource(connectingPhrases: Phrase[]): boolean {
  return connectingPhrases.map(({ term }) => term.entryName).join(' ') === 'natural de';
}

/** Returns nothing when the brackets hold the flavoring's own ingredients instead of a few names. */
function listBracketedNames(phrases: Phrase[], openIndex: number): Phrase[] {
  const names: Phrase[] = [];
  for (let index = openIndex + 1; names.length < maxBracketedFlavorCount; index += 2) {
    const name = phrases[index];
    if (!name || !isFlavorName(name)) break;
    names.push(name);
    if (hasKind(phrases[index + 1], ['close'])) return names;
    if (!hasKind(phrases[index + 1], ['and'])) break;
  }
  return [];
}

function isFlavorName(phrase: Phrase): boolean {
  return hasKind(phrase, ['food', 'form', 'processed']);
}

function markFlavorName(phrase: Phrase | undefined): void {
  if (phrase?.statement === 'ingredients' && isFlavorName(phrase)) phrase.statement = 'flavor';
}

/** Where the wording is ambiguous, an allergenic food is taken as the flavoring's source: "aroma (leche)". */
function markUnlessAllergenSource(phrase: Phrase | undefined): void {
  const isSource = phrase?.term.isAllergenName ?? (phrase?.term.kind === 'food' && phrase.term.allergens);
  if (!isSource) markFlavorName(phrase);
}
