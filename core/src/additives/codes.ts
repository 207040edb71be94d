import { additives } from './additives.ts';
import type { Additive, AdditiveRisk } from './types.ts';

/** Captures the number and the letter variant. A trailing roman numeral is a sub-variant. */
const codePattern = /^(?:[a-z]{2}:)?(?:e|ins|sin)?([1-9]\d{2}|1[0-5]\d{2})([a-h])?[ivx]{0,4}$/;

const additivesByCode = new Map(additives.map((additive) => [additive.code, additive]));

/** Converts "en:e322i", "e150D", "E-471" or "INS 500(ii)" to a code such as `E322` or `E150d`. */
export function normalizeAdditiveCode(input: string): string | null {
  const match = codePattern.exec(input.toLowerCase().replace(/[\s().-]/g, ''));
  return match ? `E${match[1]}${match[2] ?? ''}` : null;
}

function removeVariantLetter(code: string): string {
  return code.replace(/[a-h]$/, '');
}

/** A variant that the table lacks, such as E322i or E960a, resolves to its parent. */
export function findAdditive(code: string): Additive | undefined {
  const normalizedCode = additivesByCode.has(code) ? code : normalizeAdditiveCode(code);
  if (normalizedCode === null) return undefined;
  return additivesByCode.get(normalizedCode) ?? additivesByCode.get(removeVariantLetter(normalizedCode));
}

export function getAdditiveRisk(code: string): AdditiveRisk {
  return findAdditive(code)?.risk ?? 'notAssessed';
}

/**
 * Returns one code for each distinct additive, in order of first mention, so that none is penalized twice.
 * Codes become those of their table entries, and a bare code (E150) is dropped beside a variant (E150d).
 */
export function removeRedundantCodes(codes: readonly string[]): string[] {
  const distinctCodes = [...new Set(codes.map((code) => findAdditive(code)?.code ?? code))];
  const variantCodes = distinctCodes.filter((code) => removeVariantLetter(code) !== code);
  const parentCodes = new Set(variantCodes.map(removeVariantLetter));
  return distinctCodes.filter((code) => !parentCodes.has(code));
}
