import type { Lexicon } from './lexicon.ts';
import { createWordKey } from './normalize-word.ts';
import { listCorrections, type KnownWord } from './spelling-index.ts';
import { createWordToken, type Token } from './tokenize.ts';
import { chemicalPrefixes, ocrMisreadings, shortSplitParts } from './vocabulary/word-parts.ts';

export interface LexiconToken extends Token {
  /** Defined for a word that the lexicon lacks: the known words that are one edit away. */
  corrections?: KnownWord[];
}

const minCorrectedWordLength = 3;
const minMisreadWordLength = 4;
const maxRepairedWordLength = 40;
const minMistypedJoinLength = 8;
const minJoinedLength = 4;
const minSplitPartLength = 4;

/** Joins hyphenated words, splits words that lost a space, and lists the corrections of unknown words. */
export function repairWords(tokens: Token[], lexicon: Lexicon): LexiconToken[] {
  const repairedTokens: LexiconToken[] = [];
  for (let index = 0; index < tokens.length; index++) {
    const token = tokens[index];
    if (!token) continue;
    const joinedToken = joinWords(token, tokens[index + 1], lexicon);
    if (joinedToken) index++;
    repairedTokens.push(...repairWord(joinedToken ?? token, lexicon));
  }
  return repairedTokens;
}

function repairWord(token: Token, lexicon: Lexicon): LexiconToken[] {
  if (token.type !== 'word') return [token];
  if (token.text.length > maxRepairedWordLength) return [createLexiconToken(token, token.key, [])];
  const key = lexicon.canonicalKeys.get(token.key) ?? findMisreadKey(token, lexicon);
  if (key) return [key === token.key ? token : createLexiconToken(token, key)];
  if (token.text.length < minCorrectedWordLength) return [createLexiconToken(token, token.key, [])];
  const corrections = listCorrections(token, lexicon.spellingIndex);
  // A lost space before or after "y" is more likely than a typo: "trigoy".
  const parts = corrections.length === 0 || /^y|y$/.test(token.text) ? splitWord(token, lexicon) : undefined;
  return (
    parts?.flatMap((part) => repairWord(part, lexicon)) ?? [createLexiconToken(token, token.key, corrections)]
  );
}

/** Returns the key of the known word that OCR read as `text` by merging or splitting letters: "alrnendra". */
function findMisreadKey({ text }: Token, { canonicalKeys }: Lexicon): string | undefined {
  if (text.length < minMisreadWordLength) return undefined;
  for (const [misreading, letters] of ocrMisreadings) {
    for (let index = text.indexOf(misreading); index >= 0; index = text.indexOf(misreading, index + 1)) {
      const word = text.slice(0, index) + letters + text.slice(index + misreading.length);
      const key = canonicalKeys.get(createWordKey(word));
      if (key) return key;
    }
  }
  return undefined;
}

function createLexiconToken(
  { type, text, start, end }: Token,
  key: string,
  corrections?: KnownWord[],
): LexiconToken {
  return { type, text, key, start, end, corrections };
}

function joinWords(left: Token, right: Token | undefined, lexicon: Lexicon): Token | undefined {
  if (left.type !== 'word' || right?.type !== 'word' || right.text.length < 2) return undefined;
  const { canonicalKeys, spellingIndex } = lexicon;
  const knownCount = Number(canonicalKeys.has(left.key)) + Number(canonicalKeys.has(right.key));
  if (knownCount === 2 && !chemicalPrefixes.has(left.text)) return undefined;

  const joinedToken = createWordToken(left.text + right.text, left.start, right.end);

  const hidesAllergen =
    (hasAllergen(left, lexicon) || hasAllergen(right, lexicon)) && !hasAllergen(joinedToken, lexicon);
  if (joinedToken.text.length < minJoinedLength || hidesAllergen) return undefined;
  if (canonicalKeys.has(joinedToken.key)) return joinedToken;
  // OCR often reads a letter as a space: "bica bonato".
  const mayLackLetter = knownCount === 0 && joinedToken.text.length >= minMistypedJoinLength;
  return mayLackLetter && listCorrections(joinedToken, spellingIndex).length > 0 ? joinedToken : undefined;
}

function hasAllergen({ key }: Token, { root }: Lexicon): boolean {
  return root.children?.get(key)?.term?.allergens !== undefined;
}

/** Splits "harinadetrigo" into known words, preferring a long first word. */
function splitWord({ text, start, end }: Token, lexicon: Lexicon, maxPartCount = 3): Token[] | undefined {
  if (isSplitPart(text, lexicon)) return [createWordToken(text, start, end)];
  if (maxPartCount === 1) return undefined;
  for (let length = text.length - 1; length > 0; length--) {
    const head = text.slice(0, length);
    if (!isSplitPart(head, lexicon)) continue;
    const boundary = Math.min(start + length, end - 1);
    const tailParts = splitWord(
      createWordToken(text.slice(length), boundary, end),
      lexicon,
      maxPartCount - 1,
    );
    if (tailParts) return [createWordToken(head, start, boundary), ...tailParts];
  }
  return undefined;
}

function isSplitPart(text: string, { canonicalKeys }: Lexicon): boolean {
  return text.length < minSplitPartLength
    ? shortSplitParts.has(text)
    : canonicalKeys.has(createWordKey(text));
}
