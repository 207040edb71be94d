import type { Referral } from '../referrals.ts';
import { emergencyRules } from './emergency-rules.ts';
import { harmlessPhrases } from './harmless-phrases.ts';
import { medicalRules } from './medical-rules.ts';
import { compilePhrases, normalizeMessage } from './phrases.ts';
import { selfHarmRules } from './self-harm-rules.ts';

function compileRules() {
  return {
    harmlessPattern: compilePhrases(harmlessPhrases),
    rules: [...selfHarmRules, ...emergencyRules, ...medicalRules].map(({ referral, requires, unless }) => ({
      referral,
      requiredPatterns: requires.map(compilePhrases),
      exceptionPattern: unless ? compilePhrases(unless) : null,
    })),
  };
}

/** Compiled on first use, so that the app does not pay for it at launch. */
let compiled: ReturnType<typeof compileRules> | undefined;

/** Returns the most urgent referral that `message` needs, in Spanish or English, or null if it needs none. */
export function findReferral(message: string): Referral | null {
  compiled ??= compileRules();
  // The placeholder keeps the words on both sides of a harmless phrase from forming another phrase.
  const text = normalizeMessage(message).replace(compiled.harmlessPattern, ' - - - -');
  const isFound = (pattern: RegExp | null) => pattern !== null && text.search(pattern) !== -1;

  const rule = compiled.rules.find(
    ({ requiredPatterns, exceptionPattern }) => requiredPatterns.every(isFound) && !isFound(exceptionPattern),
  );
  return rule?.referral ?? null;
}
