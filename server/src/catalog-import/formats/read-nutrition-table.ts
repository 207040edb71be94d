import { convertServingToPer100 } from '@pilas/core/contribution';
import { parseQuantity, type Quantity } from '@pilas/core/quantity';
import { isObject, readNumber, type ExportRow, type NutritionTable } from './export-row.ts';

const energyIds = ['energy-kcal', 'energy-kj', 'energy'];

/** In a smaller serving, the label's rounding hides whole nutrients. */
const minServingSize = 5;

/** Reads either nutrition schema of the dump, or the nutrient columns of the tab-separated export. */
export function readNutritionTable(row: ExportRow, servingText: string): NutritionTable {
  const aggregatedSet = isObject(row.nutrition) ? row.nutrition.aggregated_set : null;
  if (isObject(aggregatedSet)) return readAggregatedSet(aggregatedSet);

  const asSoldTable = readNutriments(row, 'asSold', parseQuantity(servingText));
  if (hasEnergy(asSoldTable)) return asSoldTable;
  // In "13 g (250 ml)", the mass is that of the powder and the volume that of the prepared drink.
  const preparedServing = parseQuantity(/[\d.,]+ ?ml\b/i.exec(servingText)?.[0] ?? '');
  const preparedTable = readNutriments(row, 'prepared', preparedServing);
  return hasEnergy(preparedTable) ? preparedTable : asSoldTable;
}

function hasEnergy(table: NutritionTable): boolean {
  return energyIds.some((id) => table.getAmount(id) !== null);
}

/** "> 5 g" gives no usable amount, whereas "< 0.5 g" is read as its limit. */
function isLowerBound(modifier: unknown): boolean {
  return modifier === '>' || modifier === '>=';
}

function readAggregatedSet({ per, preparation, nutrients }: Record<string, unknown>): NutritionTable {
  return {
    preparation: preparation === 'prepared' ? 'prepared' : 'asSold',
    isPerVolume: per === '100ml',
    marksEstimates: true,
    getAmount(id) {
      const nutrient = isObject(nutrients) ? nutrients[id] : null;
      if (!isObject(nutrient) || nutrient.source === 'estimate' || isLowerBound(nutrient.modifier)) {
        return null;
      }
      return readNumber(nutrient.value);
    },
  };
}

function createFieldNames(prefix: string) {
  return { modifier: `${prefix}_modifier`, per100: `${prefix}_100g`, perServing: `${prefix}_serving` };
}

type FieldNames = Record<NutritionTable['preparation'], ReturnType<typeof createFieldNames>>;
const fieldNamesById = new Map<string, FieldNames>();

/** Cached, since a property lookup with a newly built string is several times slower. */
function getFieldNames(id: string): FieldNames {
  let fieldNames = fieldNamesById.get(id);
  if (!fieldNames) {
    fieldNames = { asSold: createFieldNames(id), prepared: createFieldNames(`${id}_prepared`) };
    fieldNamesById.set(id, fieldNames);
  }
  return fieldNames;
}

function readNutriments(
  row: ExportRow,
  preparation: NutritionTable['preparation'],
  serving: Quantity | null,
): NutritionTable {
  const nutriments = isObject(row.nutriments) ? row.nutriments : row;
  const isPrepared = preparation === 'prepared';
  const per = isPrepared ? row.nutrition_data_prepared_per : row.nutrition_data_per;
  const isServingUsable = serving && serving.amount >= minServingSize;
  return {
    preparation,
    isPerVolume: per === '100ml' || (isPrepared && serving !== null),
    marksEstimates: false,
    getAmount(id) {
      const fields = getFieldNames(id)[preparation];
      if (isLowerBound(nutriments[fields.modifier])) return null;
      const amount = readNumber(nutriments[fields.per100]);
      if (amount !== null || !isServingUsable) return amount;
      const servingAmount = readNumber(nutriments[fields.perServing]);
      return servingAmount === null ? null : convertServingToPer100(servingAmount, serving.amount);
    },
  };
}
