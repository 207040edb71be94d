import { findCategory } from '../categories/index.ts';
import { unknownNutrientAmounts, type NutrientAmounts, type NutrientKey } from '../nutrients/index.ts';
import { invalidCharacterPattern, type AmountBasis, type PartialDraft, type ServingColumn } from './draft.ts';
import { convertServingToPer100, convertToStoredUnit, mapNutrients } from './label-units.ts';
import { parseDecimal } from './parse-decimal.ts';
import type { LabelTranscription, TableCell } from './transcription.ts';

export interface Extraction {
  /** Amounts are per 100 g or ml, whatever `labelBasis` is. */
  extracted: PartialDraft;
  /** The column that the amounts came from, which is the one to show beside the photo. */
  labelBasis: AmountBasis;
  servingColumn: ServingColumn | null;
}

/** In stored units. No amount of trans fat is negligible, since half a gram can earn its seal. */
const negligibleAmounts: Partial<Record<NutrientKey, number>> = { energyKcal: 4, transFatG: 0, sodiumMg: 5 };
const defaultNegligibleAmountG = 0.5;

/** Converts a transcription to per-100 amounts in stored units. A prepared drink is preferred to its powder. */
export function convertTranscription(transcription: LabelTranscription): Extraction {
  const { cells, insignificantNutrients } = transcription;
  const perServing = readColumn(cells, 'perServing');
  const per100g = readColumn(cells, 'per100g');
  const per100ml = readColumn(cells, 'per100ml');
  const serving = readServing(transcription);

  const isLiquid =
    per100ml !== null ||
    (serving?.isPrepared === true && perServing !== null) ||
    (per100g === null && serving?.unit === 'ml');
  const per100 = isLiquid ? per100ml : per100g;
  const matchingServing = serving?.unit === (isLiquid ? 'ml' : 'g') ? serving : null;
  const servingColumn =
    matchingServing && perServing ? { servingSize: matchingServing.size, amounts: perServing } : null;
  const isPrepared = matchingServing?.isPrepared || (per100 !== null && transcription.isPer100ColumnPrepared);

  const amounts = mapNutrients((key) => {
    const printedAmount = per100?.[key] ?? null;
    if (printedAmount !== null) return printedAmount;
    const servingAmount = servingColumn?.amounts[key] ?? null;
    if (servingColumn && servingAmount !== null) {
      return convertServingToPer100(servingAmount, servingColumn.servingSize);
    }
    return insignificantNutrients.includes(key) ? 0 : null;
  });
  const hasBasis = per100 !== null || serving !== null;
  const category = findCategory(transcription.categoryId);

  return {
    extracted: {
      name: cleanText(transcription.name),
      brand: cleanText(transcription.brand),
      categoryId: category?.parentId ? category.id : null,
      quantity: cleanText(transcription.quantity),
      servingSize: matchingServing?.size ?? null,
      isLiquid: hasBasis ? isLiquid : null,
      preparation: hasBasis ? (isPrepared ? 'prepared' : 'asSold') : null,
      nutrients: { ...amounts, hasSweeteners: transcription.hasSweetenerSeal || null },
      ingredientsText: cleanText(transcription.ingredientsText),
    },
    labelBasis: per100 === null && servingColumn ? 'perServing' : 'per100',
    servingColumn,
  };
}

function readServing({ servingSize, preparedServingMl }: LabelTranscription) {
  const preparedSize = parsePrintedNumber(preparedServingMl, 'ml');
  if (preparedSize) return { size: preparedSize, unit: 'ml', isPrepared: true };
  const size = servingSize && parsePrintedNumber(servingSize.value, servingSize.unit);
  return size ? { size, unit: servingSize.unit, isPrepared: false } : null;
}

/** Returns null when the column has no readable cell. */
function readColumn(cells: TableCell[], column: TableCell['column']): NutrientAmounts | null {
  const columnCells = cells.filter((cell) => cell.column === column);
  // Printed kcal and sodium come last, so that they overwrite amounts derived from kJ and salt.
  const orderedCells = [...columnCells.filter(isDerived), ...columnCells.filter((cell) => !isDerived(cell))];
  const amounts = { ...unknownNutrientAmounts };
  for (const cell of orderedCells) {
    const key = getNutrientKey(cell);
    amounts[key] = readCell(cell) ?? amounts[key];
  }
  return Object.values(amounts).some((amount) => amount !== null) ? amounts : null;
}

function isDerived({ nutrient, unit }: TableCell): boolean {
  return nutrient === 'salt' || unit === 'kJ';
}

/**
 * A bound such as "<0,5 g" is zero when it is negligible in 100 g or ml, and unknown otherwise.
 * In a serving of 5 g, the same bound would allow 10 g in 100 g.
 */
function readCell(cell: TableCell): number | null {
  const bound = /^\s*<(.*)$/.exec(cell.value ?? '')?.[1];
  if (bound === undefined) return readAmount(cell);
  if (cell.column === 'perServing') return null;
  const maxAmount = readAmount({ ...cell, value: bound });
  const negligibleAmount = negligibleAmounts[getNutrientKey(cell)] ?? defaultNegligibleAmountG;
  return maxAmount !== null && maxAmount <= negligibleAmount ? 0 : null;
}

function getNutrientKey({ nutrient }: TableCell): NutrientKey {
  return nutrient === 'salt' ? 'sodiumMg' : nutrient;
}

function readAmount({ nutrient, value, unit }: TableCell): number | null {
  const amount = parsePrintedNumber(value, unit);
  if (amount === null) return null;
  if (nutrient !== 'salt') return convertToStoredUnit(nutrient, amount, unit);
  if (unit === 'mg') return convertToStoredUnit('sodiumMg', amount / 1000, 'saltG');
  return unit === 'g' ? convertToStoredUnit('sodiumMg', amount, 'saltG') : null;
}

/** "1.840" is 1840 in mg, kJ, kcal or ml. In grams it is 1.84, since no row states a kilogram. */
function parsePrintedNumber(text: string | null, unit: string): number | null {
  const result = parseDecimal(text ?? '');
  if (result.status === 'ambiguous') {
    const value = unit === 'g' ? result.fractionValue : result.integerValue;
    return value >= 0 ? value : null;
  }
  return result.status === 'valid' && result.value >= 0 ? result.value : null;
}

function cleanText(text: string | null): string | null {
  return text?.replace(invalidCharacterPattern, '').trim() || null;
}
