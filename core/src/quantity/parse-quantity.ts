import { removeFloatError } from '../nutrients/index.ts';

export interface Quantity {
  amount: number;
  unit: 'g' | 'ml';
}

/** Ounces are absent: labels use "oz" for both mass and volume, and state the metric amount beside it. */
const unitDefinitions: (Quantity & { symbols: string })[] = [
  { unit: 'g', amount: 1, symbols: 'g gr grs gm gms gramo gramos gram grams' },
  { unit: 'g', amount: 1000, symbols: 'kg kgs kilo kilos kilogramo kilogramos' },
  { unit: 'ml', amount: 1, symbols: 'ml mls cc cm3 mililitro mililitros' },
  { unit: 'ml', amount: 10, symbols: 'cl' },
  { unit: 'ml', amount: 1000, symbols: 'l lt lts litro litros liter liters litre litres' },
];
const unitsBySymbol = new Map(
  unitDefinitions.flatMap(({ symbols, ...unit }) => symbols.split(' ').map((symbol) => [symbol, unit])),
);

const maxTextLength = 200;
const maxAmount = 100_000;
/** Two statements of one amount, such as "1 kg (1000 g)", may differ by this share due to rounding. */
const roundingTolerance = 0.02;

const plainPattern = /^([1-9]\d{0,4}) ?(g|ml)$/;
/** A number and the word after it. The lookbehind excludes a fraction, a range and a negative number. */
const measurePattern = /(?<![\d.,/⁄-])(\d+(?:[.,]\d+)*|[.,]\d+) ?(cm3|[a-z]+)/g;
const countWords = '(?:u|un|und|unds|unid|unidades|sobres|paquetes|bolsas|latas|botellas|barras|pack)\\.?';
const leadingCountPattern = new RegExp(`^(\\d+) ?(?:${countWords} ?(?:x|de)|x) ?$`);
const trailingCountPattern = new RegExp(`^\\.? ?x ?(\\d+) ?(?:${countWords})?$`);
const multipackPattern = /\d ?x|x ?\d+ ?(?:u|$)|c\/u|cada un|each/;
/** The drained weight follows the net content, and is not another statement of it. */
const drainedWeightPattern = /(?:peso|masa) (?:escurrid|drenad).*/;

/**
 * Parses a net content or a serving size, such as "1,5 L" or "6 x 200 ml", to its total in g or ml.
 * Returns null when `text` has no metric amount, or has amounts that disagree.
 */
export function parseQuantity(text: string): Quantity | null {
  if (text === '' || text.length > maxTextLength) return null;
  // Most texts are as plain as "250 g", and need no normalization.
  const [, plainDigits, plainUnit] = plainPattern.exec(text) ?? [];
  if (plainUnit === 'g' || plainUnit === 'ml') return { amount: Number(plainDigits), unit: plainUnit };

  const normalizedText = text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[×*]/g, 'x')
    .replace(/\s+/g, ' ')
    .replace(/(?<=(?:^|\()\d{1,2}) (?=\d{3} ?[a-z])/g, '')
    .replace(/(?<=\d ?(?:g|ml))x/g, ' x')
    .replace(drainedWeightPattern, '')
    .trim();

  const [first, ...others] = findMeasures(normalizedText);
  if (!first) return null;
  const prefix = normalizedText.slice(0, first.start);
  const suffix = normalizedText.slice(first.end);
  const countText = leadingCountPattern.exec(prefix)?.[1] ?? trailingCountPattern.exec(suffix)?.[1];
  if (countText === undefined && others.length === 0 && multipackPattern.test(normalizedText)) return null;

  const amount = removeFloatError(first.amount * Number(countText ?? 1));
  const isConsistent = others.every(
    (other) => other.unit === first.unit && Math.abs(other.amount - amount) <= amount * roundingTolerance,
  );
  return isConsistent && amount > 0 && amount <= maxAmount ? { amount, unit: first.unit } : null;
}

function findMeasures(text: string): (Quantity & { start: number; end: number })[] {
  return [...text.matchAll(measurePattern)].flatMap(({ 0: match, 1: digits = '', 2: symbol = '', index }) => {
    const unit = unitsBySymbol.get(symbol);
    if (!unit) return [];
    const amount = parseAmount(digits, unit.amount === 1) * unit.amount;
    return [{ amount, unit: unit.unit, start: index, end: index + match.length }];
  });
}

/** Three digits after a separator are thousands in g and ml ("1.000 g"), and decimals in kg and l. */
function parseAmount(digits: string, isBaseUnit: boolean): number {
  const hasThousandsSeparator = isBaseUnit && /^[1-9]\d?[.,]\d{3}(?:[.,]\d{1,2})?$/.test(digits);
  return Number((hasThousandsSeparator ? digits.replace(/[.,]/, '') : digits).replace(',', '.'));
}
