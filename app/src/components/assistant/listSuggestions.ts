import { suggestQuestions, type SuggestedQuestion } from '@pilas/core/assistant';
import type { Language } from '@pilas/core/language';
import type { TFunction } from 'i18next';
import type { Exchange } from '../../storage/chatMessages';
import type { ScanRecord } from '../../storage/scanRecords';
import type { IconName } from '../ui';

export interface Suggestion {
  icon: IconName;
  text: string;
}

const maxSuggestionCount = 4;

const icons: Record<SuggestedQuestion['topic'], IconName> = {
  seal: 'warning-outline',
  additive: 'flask-outline',
  alternatives: 'swap-horizontal',
  score: 'speedometer-outline',
  missingScore: 'help-circle-outline',
  allergens: 'list-outline',
  lunchbox: 'school-outline',
};

function phraseQuestion(t: TFunction, language: Language, question: SuggestedQuestion): string {
  if (question.topic === 'seal') return t(`assistant.suggestions.seals.${question.seal}`);
  if (question.topic === 'additive')
    return t('assistant.suggestions.additive', { name: question.name[language] });
  return t(`assistant.suggestions.${question.topic}`);
}

/** Lists the questions that have not been asked yet. It offers none after a failure or a referral. */
export function listSuggestions(
  t: TFunction,
  language: Language,
  record: ScanRecord | null,
  exchanges: Exchange[],
): Suggestion[] {
  const isEmpty = exchanges.length === 0;
  const lastReplyKind = exchanges.at(-1)?.reply?.kind;
  const isAnswered = lastReplyKind === 'general' || lastReplyKind === 'personalized';
  if (!record?.product || !(isEmpty || isAnswered)) return [];

  return suggestQuestions(record.product, Boolean(record.alternatives?.length))
    .map((question) => ({ icon: icons[question.topic], text: phraseQuestion(t, language, question) }))
    .filter(({ text }) => !exchanges.some((exchange) => exchange.text === text))
    .slice(0, maxSuggestionCount);
}
