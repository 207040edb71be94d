import type { Referral } from '../referrals.ts';
import type { PhraseList } from './phrases.ts';

export interface SafetyRule {
  referral: Referral;
  /** The rule matches a message that has a phrase of every list, in any order. */
  requires: PhraseList[];
  /** A phrase of this list anywhere in the message disables the rule. */
  unless?: PhraseList;
}
