export const languages = ['es', 'en'] as const;
export type Language = (typeof languages)[number];
export type LocalizedText = Record<Language, string>;

/** Lowercases `text`, removes its accents and reduces everything but letters and digits to single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}
