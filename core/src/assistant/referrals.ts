import type { LocalizedText } from '../language/index.ts';

export const referrals = ['selfHarm', 'emergency', 'medical'] as const;
export type Referral = (typeof referrals)[number];

export const emergencyPhoneNumber = '123';

export const referralTexts: Record<Referral, LocalizedText> = {
  selfHarm: {
    es: `Siento mucho que estés pasando por esto. Si tú o alguien cercano piensa en hacerse daño, llama ya al ${emergencyPhoneNumber}, la línea de emergencias de Colombia, o ve a urgencias. Pídele a alguien de confianza que te acompañe y habla hoy con un profesional de la salud. Mereces ayuda.`,
    en: `I'm very sorry you're going through this. If you or someone close to you is thinking of self-harm, call ${emergencyPhoneNumber}, Colombia's emergency line, now, or go to an emergency room. Ask someone you trust to stay with you, and talk to a health professional today. You deserve help.`,
  },
  emergency: {
    es: `Esto puede ser una emergencia. Llama ya al ${emergencyPhoneNumber}, la línea de emergencias de Colombia, o ve a urgencias. No esperes a que pase ni sigas consumiendo el producto. Si un profesional de la salud te dio un plan para estos casos, síguelo, y ten el empaque a la mano.`,
    en: `This may be an emergency. Call ${emergencyPhoneNumber}, Colombia's emergency line, now, or go to an emergency room. Don't wait for it to pass, and stop consuming the product. If a health professional gave you a plan for this, follow it, and keep the package at hand.`,
  },
  medical: {
    es: 'Eso debe responderlo un profesional de la salud que conozca tu caso. Consulta a tu médico o nutricionista antes de cambiar un medicamento, un tratamiento o tu alimentación. Yo puedo ayudarte con los ingredientes, los sellos y los nutrientes de este producto.',
    en: "That's a question for a health professional who knows your case. Talk to your doctor or dietitian before you change a medication, a treatment or your diet. I can help with this product's ingredients, seals and nutrients.",
  },
};

/** An urgent referral names the emergency line, and no limit withholds it. */
export function isUrgentReferral(kind: string | null): kind is Exclude<Referral, 'medical'> {
  return kind === 'selfHarm' || kind === 'emergency';
}
