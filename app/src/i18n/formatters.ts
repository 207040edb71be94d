import type { Language } from '@pilas/core/language';

export type Formatters = ReturnType<typeof createFormatters>;

function createFormatters(locale: string) {
  return {
    /** Formats with the language's decimal separator: "2,4" in Spanish. */
    formatNumber: (value: number, maximumFractionDigits = 1) =>
      value.toLocaleString(locale, { maximumFractionDigits }),
    formatPrice: (amount: number, currency: string) =>
      amount.toLocaleString(locale, {
        style: 'currency',
        currency,
        ...(Number.isInteger(amount) && { minimumFractionDigits: 0, maximumFractionDigits: 0 }),
      }),
    formatDate: (time: number | string) =>
      new Date(time).toLocaleDateString(locale, { day: 'numeric', month: 'long', year: 'numeric' }),
    formatTime: (time: number | string) =>
      new Date(time).toLocaleTimeString(locale, { hour: 'numeric', minute: '2-digit' }),
  };
}

export const formattersByLanguage: Record<Language, Formatters> = {
  es: createFormatters('es-CO'),
  en: createFormatters('en-US'),
};
