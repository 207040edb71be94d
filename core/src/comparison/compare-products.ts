import { getAdditiveRisk } from '../additives/index.ts';
import { evaluateAlerts, type Alert, type AlertRule, type HealthProfile } from '../alerts/index.ts';
import type { Product } from '../api/products.ts';
import type { NutrientKey } from '../nutrients/index.ts';
import { sealTypes, type SealType } from '../scoring/index.ts';
import { createExactCost, markBest, type ComparisonCell, type CostRange } from './mark-best.ts';
import { getNutrientBasis, hasMixedBases, type NutrientBasis } from './nutrient-basis.ts';

export const minComparedProductCount = 2;
export const maxComparedProductCount = 3;

/** Whether each product has a seal or an additive; null when its label data cannot tell. */
export type PresenceCells = ComparisonCell<boolean | null>[];

export interface Count {
  count: number;
  /** True when missing label data could raise `count`. */
  isLowerBound: boolean;
}

export interface NutrientRow {
  key: NutrientKey;
  /** Rounded for display, so that two amounts that read the same are never ranked. */
  cells: ComparisonCell<number | null>[];
}

/** Every list of cells is in the order of the compared products. */
export interface Comparison {
  bases: NutrientBasis[];
  hasMixedBases: boolean;
  scores: ComparisonCell<number | null>[];
  sealCounts: ComparisonCell<Count>[];
  /** The seals that at least one product has. */
  seals: { seal: SealType; cells: PresenceCells }[];
  /** The nutrients that at least one product states. */
  nutrients: NutrientRow[];
  additiveCounts: ComparisonCell<Count>[];
  /** The additives of high and then moderate risk that at least one product has. */
  riskyAdditives: { code: string; risk: 'high' | 'moderate'; cells: PresenceCells }[];
  /** One row for each rule of the profile. */
  alerts: { rule: AlertRule; cells: ComparisonCell<Alert['status']>[] }[];
}

/** In display order: the nutrients behind the seals come first. */
const comparedNutrients: readonly NutrientKey[] = [
  'energyKcal',
  'sugarsG',
  'addedSugarsG',
  'sodiumMg',
  'satFatG',
  'transFatG',
  'totalFatG',
  'carbohydratesG',
  'fiberG',
  'proteinG',
];
const beneficialNutrients: readonly NutrientKey[] = ['fiberG', 'proteinG'];

/** An unbounded `max` keeps a product that triggers a rule from being marked, even beside a worse one. */
const alertCosts = {
  noMatch: createExactCost(0),
  traces: { min: 1, max: Infinity },
  contains: { min: 1, max: Infinity },
  cannotVerify: null,
};

export function compareProducts(products: readonly Product[], profile: HealthProfile): Comparison {
  return {
    bases: products.map(getNutrientBasis),
    hasMixedBases: hasMixedBases(products),
    scores: compareScores(products),
    sealCounts: compareSealCounts(products),
    seals: compareSeals(products),
    nutrients: compareNutrients(products),
    additiveCounts: compareAdditiveCounts(products),
    riskyAdditives: compareRiskyAdditives(products),
    alerts: compareAlerts(products, profile),
  };
}

/** A provisional score is an upper bound: unlisted additives and sweeteners can only lower it. */
function compareScores(products: readonly Product[]): Comparison['scores'] {
  return markBest<number | null>(
    products.map(({ scoreResult, scoreDetails }) => {
      if (scoreResult.status !== 'scored') return { value: null, cost: null };
      const { score } = scoreResult;
      return { value: score, cost: { min: -score, max: scoreDetails.isProvisional ? Infinity : -score } };
    }),
  );
}

function compareSealCounts(products: readonly Product[]): Comparison['sealCounts'] {
  return markFewest(
    products.map(({ scoreResult: { seals, unknownSeals } }) => ({
      min: seals.length,
      max: seals.length + unknownSeals.length,
    })),
  );
}

function compareAdditiveCounts(products: readonly Product[]): Comparison['additiveCounts'] {
  return markFewest(
    products.map(({ additiveCodes, scoreDetails }) => ({
      min: additiveCodes.length,
      max: scoreDetails.isProvisional ? Infinity : additiveCodes.length,
    })),
  );
}

/** A count of 0 that is only a lower bound is unknown. */
function markFewest(ranges: CostRange[]): ComparisonCell<Count>[] {
  return markBest(
    ranges.map((range) => {
      const isLowerBound = range.max > range.min;
      return {
        value: { count: range.min, isLowerBound },
        cost: isLowerBound && range.min === 0 ? null : range,
      };
    }),
  );
}

function markAbsence(findings: { isPresent: boolean; isUnknown: boolean }[]): PresenceCells {
  return markBest<boolean | null>(
    findings.map(({ isPresent, isUnknown }) =>
      isUnknown && !isPresent
        ? { value: null, cost: null }
        : { value: isPresent, cost: createExactCost(Number(isPresent)) },
    ),
  );
}

function compareSeals(products: readonly Product[]): Comparison['seals'] {
  const results = products.map(({ scoreResult }) => scoreResult);
  return sealTypes
    .filter((seal) => results.some(({ seals }) => seals.includes(seal)))
    .map((seal) => ({
      seal,
      cells: markAbsence(
        results.map(({ seals, unknownSeals }) => ({
          isPresent: seals.includes(seal),
          isUnknown: unknownSeals.includes(seal),
        })),
      ),
    }));
}

function compareRiskyAdditives(products: readonly Product[]): Comparison['riskyAdditives'] {
  const codes = [...new Set(products.flatMap(({ additiveCodes }) => additiveCodes))];
  return (['high', 'moderate'] as const).flatMap((risk) =>
    codes
      .filter((code) => getAdditiveRisk(code) === risk)
      .map((code) => ({
        code,
        risk,
        cells: markAbsence(
          products.map(({ additiveCodes, scoreDetails }) => ({
            isPresent: additiveCodes.includes(code),
            isUnknown: scoreDetails.isProvisional,
          })),
        ),
      })),
  );
}

function compareNutrients(products: readonly Product[]): NutrientRow[] {
  const isComparable = !hasMixedBases(products);
  return comparedNutrients
    .filter((key) => products.some(({ nutrients }) => nutrients[key] !== null))
    .map((key) => {
      const costSign = beneficialNutrients.includes(key) ? -1 : 1;
      const entries = products.map(({ nutrients }) => {
        const amount = nutrients[key];
        if (amount === null) return { value: null, cost: null };
        const value = roundAmount(amount);
        return { value, cost: isComparable ? createExactCost(costSign * value) : null };
      });
      return { key, cells: markBest<number | null>(entries) };
    });
}

/** Keeps one decimal, or two significant digits below 1, so that a trace amount does not become 0. */
function roundAmount(amount: number): number {
  return Number(amount < 1 ? amount.toPrecision(2) : amount.toFixed(1));
}

function compareAlerts(products: readonly Product[], profile: HealthProfile): Comparison['alerts'] {
  const statusesByRule = new Map<string, { rule: AlertRule; statuses: Alert['status'][] }>();
  for (const { rule, status } of products.flatMap((product) => evaluateAlerts(product, profile))) {
    const ruleKey = `${rule.kind} ${rule.id}`;
    const earlierStatuses = statusesByRule.get(ruleKey)?.statuses ?? [];
    statusesByRule.set(ruleKey, { rule, statuses: [...earlierStatuses, status] });
  }
  return [...statusesByRule.values()].map(({ rule, statuses }) => ({
    rule,
    cells: markBest(statuses.map((status) => ({ value: status, cost: alertCosts[status] }))),
  }));
}
