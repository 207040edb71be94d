import type { Referral } from '../referrals.ts';
import { emergencyRules } from './emergency-rules.ts';
import { harmlessPhrases } from './harmless-phrases.ts';
import { medicalRules } from './medical-rules.ts';
import { containsPhrase, maskPhrases, indexPhrases, type PhraseIndex, type PhraseList } from './phrases.ts';
import { selfHarmRules } from './self-harm-rules.ts';
import { tokenizeMessage } from './tokenize-message.ts';

const rulesByUrgency = [...selfHarmRules, ...emergencyRules, ...medicalRules];

/** Filled on first use, so that the app parses no rule at launch. */
const phrasesByList = new Map<PhraseList, PhraseIndex>();

function getPhrases(list: PhraseList): PhraseIndex {
  const phrases = phrasesByList.get(list) ?? indexPhrases(list);
  phrasesByList.set(list, phrases);
  return phrases;
}

/** Returns the most urgent referral that `message` needs, in Spanish or English, or null if it needs none. */
export function findReferral(message: string): Referral | null {
  const words = maskPhrases(tokenizeMessage(message), getPhrases(harmlessPhrases));
  const matchesList = (list: PhraseList) => containsPhrase(words, getPhrases(list));

  const rule = rulesByUrgency.find(
    ({ requires, unless }) => requires.every(matchesList) && !(unless && matchesList(unless)),
  );
  return rule?.referral ?? null;
}
