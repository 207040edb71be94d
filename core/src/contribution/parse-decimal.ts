export type DecimalResult =
  | { status: 'valid'; value: number }
  /** "1.840" is 1840 on a Colombian label and 1.84 on a numeric keypad. */
  | { status: 'ambiguous'; integerValue: number; fractionValue: number }
  | { status: 'empty' }
  | { status: 'invalid' };

const emptyPattern = /^[-–—]?$/;
const ambiguousPattern = /^-?[1-9]\d{0,2}[.,]\d{3}$/;
const plainPattern = /^-?(\d+[.,]?\d*|[.,]\d+)$/;
const groupedPattern = /^(-?[1-9]\d{0,2}([., ])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const maxDecimalLength = 24;

/** Parses a number with a decimal comma or point. A lone dash, as labels print it, is empty. */
export function parseDecimal(input: string): DecimalResult {
  const text = input.trim();
  if (emptyPattern.test(text)) return { status: 'empty' };
  if (text.length > maxDecimalLength) return { status: 'invalid' };

  const fractionValue = Number(text.replace(',', '.'));
  if (ambiguousPattern.test(text)) {
    return { status: 'ambiguous', integerValue: Number(removeSeparators(text)), fractionValue };
  }
  if (plainPattern.test(text)) return { status: 'valid', value: fractionValue };

  const [, integerPart, , fractionPart = '0'] = groupedPattern.exec(text) ?? [];
  if (integerPart === undefined) return { status: 'invalid' };
  return { status: 'valid', value: Number(`${removeSeparators(integerPart)}.${fractionPart}`) };
}

/** Formats for a text input. Without grouping and with at most 2 decimals, the text is never ambiguous. */
export function formatDecimal(value: number | null, decimalSeparator: ',' | '.' = ','): string {
  return value === null ? '' : String(Math.round(value * 100) / 100).replace('.', decimalSeparator);
}

function removeSeparators(text: string): string {
  return text.replace(/[., ]/g, '');
}
