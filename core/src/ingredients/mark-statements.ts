import { hasKind, isIngredient, type Phrase, type Statement } from './term.ts';

/**
 * Assigns each phrase to the statement that the last marker opened. A statement ends with its
 * sentence, with the brackets in which it began, or at the next marker.
 */
export function markStatements(phrases: Phrase[]): void {
  let statement: Statement = 'ingredients';
  let outerStatements: Statement[] = [];
  let sentenceHasIngredient = false;
  phrases.forEach((phrase, index) => {
    if (phrase.statement !== 'ingredients') return;
    const { kind } = phrase.term;
    if (kind === 'open') {
      outerStatements.push(statement);
    } else if (kind === 'close') {
      statement = outerStatements.pop() ?? statement;
    } else if (kind === 'period' || kind === 'listHeader') {
      statement = 'ingredients';
      // The sentence may have ended inside brackets: "relleno (arroz. Puede contener maní), leche".
      outerStatements = outerStatements.length > 0 ? ['ingredients'] : [];
      sentenceHasIngredient = false;
    } else if (kind === 'traceMarker') {
      statement = 'traces';
    } else if (kind === 'containsMarker') {
      // In "trazas de avena (contiene gluten)", the brackets explain the trace.
      if (outerStatements.at(-1) !== 'traces') statement = 'contains';
    } else if (kind === 'noticeMarker') {
      // "Puede contener trazas por ser elaborado por ..." is still a precautionary statement.
      if (statement !== 'traces' || hasKind(phrases[index - 1], ['comma'])) statement = 'notice';
    } else if (statement === 'traces' && resumesIngredientList(phrase, phrases[index - 1])) {
      statement = 'ingredients';
      for (const listedPhrase of listPhrasesAfterTraces(phrases, index)) listedPhrase.statement = statement;
    } else if (statement === 'notice' && sentenceHasIngredient && startsItem(phrase, phrases[index - 1])) {
      // The marker was a remark inside the list: "ácido ascórbico para conservar el color, crema".
      statement = 'ingredients';
    }
    sentenceHasIngredient ||= statement === 'ingredients' && isIngredient(phrase);
    phrase.statement = statement;
  });
}

function startsItem(phrase: Phrase, previousPhrase: Phrase | undefined): boolean {
  return isIngredient(phrase) && hasKind(previousPhrase, ['comma']);
}

/**
 * No label warns of traces of salt or sugar, so such an item shows that the list has resumed. So does a
 * header that lost its colon: "trazas de maní Ingredientes leche".
 */
function resumesIngredientList({ term }: Phrase, previousPhrase: Phrase | undefined): boolean {
  if (term.entryName === 'ingrediente') return previousPhrase?.term.allergens !== undefined;
  // Sulfites, chocolate and honey add sodium or sugar, and labels do warn of them.
  const mayBeTrace = term.allergens ?? term.isCompound ?? term.animal ?? term.kind === 'additive';
  if (mayBeTrace || !hasKind(previousPhrase, ['comma'])) return false;
  return term.adds?.some((addition) => addition === 'salt' || addition === 'sugar') ?? false;
}

/**
 * Returns the phrases between a precautionary statement and the item at `resumeIndex`. The statement ends
 * at the first comma after its last "y", or else at its first comma: "trazas de soya, huevo, azúcar".
 */
function listPhrasesAfterTraces(phrases: Phrase[], resumeIndex: number): Phrase[] {
  if (!hasKind(phrases[resumeIndex - 1], ['comma'])) return [];
  let commaIndex = resumeIndex;
  for (let index = resumeIndex - 1; phrases[index]?.statement === 'traces'; index--) {
    if (hasKind(phrases[index], ['traceMarker', 'and', 'open', 'close'])) break;
    if (hasKind(phrases[index], ['comma'])) commaIndex = index;
  }
  return phrases.slice(commaIndex, resumeIndex);
}
