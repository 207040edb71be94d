import type { Language } from '@pilas/core/language';
import type { Assistant, AssistantQuestion } from '@pilas/server/assistant/assistant';

/** Tells the user that no model read the question. */
export const sampleReplyLabels: Record<Language, string> = {
  es: 'Respuesta de muestra, sin IA.',
  en: 'Sample reply, without AI.',
};

function writeSampleReply({ product, alternatives, language }: AssistantQuestion): string {
  const { sugarsG, sodiumMg } = product.nutrients;
  const formatAmount = (amount: number | null) => amount?.toLocaleString(language) ?? '?';
  const [sugars, sodium] = [formatAmount(sugarsG), formatAmount(sodiumMg)];
  const unit = product.isLiquid ? 'ml' : 'g';
  const alternative = alternatives[0]?.name;

  const sentences = {
    es: [
      `Tiene ${sugars} g de azúcares y ${sodium} mg de sodio por 100 ${unit}.`,
      alternative && `La alternativa con mejor puntaje es ${alternative}.`,
    ],
    en: [
      `It has ${sugars} g of sugars and ${sodium} mg of sodium per 100 ${unit}.`,
      alternative && `The alternative with the best score is ${alternative}.`,
    ],
  };
  return [sampleReplyLabels[language], ...sentences[language]].filter(Boolean).join(' ');
}

/** States the same facts of the product whatever the question is. */
export function createFakeAssistant(): Assistant {
  return {
    answerQuestion: async (question) => ({
      status: 'completed',
      value: { referral: null, reply: writeSampleReply(question) },
    }),
  };
}
