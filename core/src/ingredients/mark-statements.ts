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
      outerStatements = [];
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

/** No label warns of traces of salt or sugar, so such an item shows that the list has resumed. */
function resumesIngredientList({ term }: Phrase, previousPhrase: Phrase | undefined): boolean {
  if (term.allergens || term.kind === 'additive' || !hasKind(previousPhrase, ['comma'])) return false;
  return term.adds?.some((addition) => addition === 'salt' || addition === 'sugar') ?? false;
}
