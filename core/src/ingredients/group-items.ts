import { hasKind, isSeparator, type Phrase } from './term.ts';

/** The phrases between two separators. */
export interface Item {
  phrases: Phrase[];
  /** The item that the enclosing brackets or the preceding colon detail. */
  parent: Item | undefined;
  children: Item[];
  sentenceIndex: number;
}

export function groupItems(phrases: Phrase[]): Item[] {
  const items: Item[] = [];
  let outerParents: (Item | undefined)[] = [];
  let parent: Item | undefined;
  let openItem: Item | undefined;
  let previousSibling: Item | undefined;
  let colonParent: Item | undefined;
  let sentenceIndex = 0;

  for (const phrase of phrases) {
    if (!isSeparator(phrase)) {
      if (!openItem) {
        openItem = previousSibling = { phrases: [], parent, children: [], sentenceIndex };
        parent?.children.push(openItem);
        items.push(openItem);
      }
      openItem.phrases.push(phrase);
      continue;
    }
    openItem = undefined;
    const { kind } = phrase.term;
    if (
      kind === 'comma' &&
      parent &&
      parent === colonParent &&
      previousSibling?.phrases.some(endsColonScope)
    ) {
      parent = parent.parent;
    }
    if (kind === 'colon') colonParent = previousSibling;
    if (kind === 'open') outerParents.push(parent);
    if (kind === 'open' || kind === 'colon') {
      parent = previousSibling ?? parent;
    } else if (kind === 'close') {
      previousSibling = parent;
      parent = outerParents.pop();
    } else if (kind === 'period') {
      parent = previousSibling = undefined;
      sentenceIndex++;
      outerParents = [];
    }
  }
  return items;
}

/** A colon has no closing mark. After "colorantes:" its scope ends at the first ordinary ingredient. */
function endsColonScope(phrase: Phrase): boolean {
  return hasKind(phrase, ['food', 'form', 'processed']) && !phrase.term.additiveCode;
}
