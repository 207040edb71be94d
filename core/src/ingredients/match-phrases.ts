import type { Lexicon, PhraseNode } from './lexicon.ts';
import { matchBareCode, matchPrefixedCode } from './match-additive-code.ts';
import { matchDamagedAdditive } from './match-damaged-additive.ts';
import {
  hasFinding,
  matchContinuation,
  matchLongestPhrase,
  type MatchContext,
  type PhraseMatch,
} from './match-longest-phrase.ts';
import type { LexiconToken } from './repair-words.ts';
import { createTerm, hasKind, isIngredient, isSeparator, isSourceIndex, type Phrase } from './term.ts';

const numberTerm = createTerm({ kind: 'number' });
const descriptorTerm = createTerm({ kind: 'descriptor' });
const unknownTerm = createTerm({ kind: 'unknown' });

/** The additive or class that the following items of an enumeration can abbreviate. */
interface Enumeration {
  /** The trie node of its first word: "ácido" in "ácido cítrico y ascórbico". */
  headNode: PhraseNode | undefined;
  acceptsBareCodes: boolean;
}

/** Covers `tokens` with phrases, taking the longest match at each index. */
export function matchPhrases(tokens: LexiconToken[], lexicon: Lexicon): Phrase[] {
  const phrases: Phrase[] = [];
  let enumeration: Enumeration | undefined;
  let isInDeclaration = false;
  let index = 0;
  for (let token = tokens[0]; token; token = tokens[index]) {
    const context = {
      isInDeclaration,
      isInEnumeration: enumeration !== undefined,
      isSource: isSourceIndex(phrases, phrases.length),
    };
    const codeMatch = matchPrefixedCode(tokens, index);
    const fullMatch = codeMatch ?? matchName(tokens, index, lexicon, context);
    const abbreviatedMatch = enumeration && matchAbbreviation(tokens, index, lexicon, enumeration, fullMatch);
    const { term, endIndex } = abbreviatedMatch ?? fullMatch ?? matchSingleToken(token, index);
    const phrase: Phrase = {
      term,
      statement: 'ingredients',
      start: token.start,
      end: (tokens[endIndex - 1] ?? token).end,
      tokenIndex: index,
      tokenCount: endIndex - index,
    };
    phrases.push(phrase);
    index = endIndex;

    if (hasKind(phrase, ['containsMarker', 'traceMarker'])) isInDeclaration = true;
    if (hasKind(phrase, ['period', 'close', 'noticeMarker'])) isInDeclaration = false;
    if (abbreviatedMatch) continue;
    if (term.kind === 'additive' || term.kind === 'additiveClass') {
      // A one-word additive leaves the head in force: "gomas (xantan, guar y tara)".
      const keepsHead = term.kind === 'additive' && phrase.tokenCount === 1 && enumeration;
      enumeration = {
        headNode: keepsHead ? enumeration?.headNode : lexicon.root.children?.get(token.key),
        acceptsBareCodes: codeMatch !== undefined || term.kind === 'additiveClass',
      };
    } else if (!continuesEnumeration(phrase)) {
      enumeration = undefined;
    }
  }
  return phrases;
}

/** Prefers the longest phrase. A damaged additive replaces it only when it covers more words. */
function matchName(tokens: LexiconToken[], index: number, lexicon: Lexicon, context: MatchContext) {
  const match = matchLongestPhrase(tokens, index, lexicon, context);
  if (match && (match.endIndex > index + 1 || hasFinding(match.term))) return match;
  const damagedMatch = matchDamagedAdditive(tokens, index, lexicon, context);
  return damagedMatch && damagedMatch.endIndex > (match?.endIndex ?? index) ? damagedMatch : match;
}

function continuesEnumeration(phrase: Phrase): boolean {
  const { kind } = phrase.term;
  if (kind === 'link' || kind === 'flavorQualifier') return true;
  return isSeparator(phrase) && kind !== 'period' && kind !== 'close';
}

function matchSingleToken(token: LexiconToken, index: number): PhraseMatch {
  const wordTerm = token.corrections ? unknownTerm : descriptorTerm;
  return { term: token.type === 'number' ? numberTerm : wordTerm, endIndex: index + 1 };
}

/** Matches the "110" of "E (124, 110)", the "6" of "amarillo 5 y 6" and the "guar" of "gomas (guar)". */
function matchAbbreviation(
  tokens: LexiconToken[],
  index: number,
  lexicon: Lexicon,
  { headNode, acceptsBareCodes }: Enumeration,
  fullMatch: PhraseMatch | undefined,
): PhraseMatch | undefined {
  const codeMatch = acceptsBareCodes ? matchBareCode(tokens, index) : undefined;
  if (codeMatch) return codeMatch;
  if (!headNode || fullMatch?.term.kind === 'additive' || fullMatch?.term.allergens) return undefined;

  // A food is an item of its own, and so is a mineral after a comma or a bracket: "fosfato tricálcico (calcio)".
  const startsItem = [',', '('].includes(tokens[index - 1]?.key ?? '');
  const isOwnItem = fullMatch !== undefined && isIngredient(fullMatch);
  if (isOwnItem && (fullMatch.term.kind !== 'nutrient' || startsItem)) return undefined;
  const match = matchContinuation(tokens, index, lexicon, headNode);
  return match?.term.additiveCode && match.endIndex >= (fullMatch?.endIndex ?? 0) ? match : undefined;
}
