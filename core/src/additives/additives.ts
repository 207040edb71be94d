import { elevatedRiskAssessments } from './evidence/elevated-risk.ts';
import { noKnownRiskAssessments } from './evidence/no-known-risk.ts';
import { acidityRegulators } from './table/acidity-regulators.ts';
import { antioxidants } from './table/antioxidants.ts';
import { colors } from './table/colors.ts';
import { emulsifiers } from './table/emulsifiers.ts';
import { flavorAdditives } from './table/flavor-additives.ts';
import { functionNames, type AdditiveFunction } from './table/function-names.ts';
import { otherAdditives } from './table/other-additives.ts';
import { preservatives } from './table/preservatives.ts';
import type { AdditiveRow, AdditiveRowsByFunction } from './table/row.ts';
import { thickeners } from './table/thickeners.ts';
import type { Additive } from './types.ts';

const rowsByFunction: AdditiveRowsByFunction = {
  ...acidityRegulators,
  ...antioxidants,
  ...colors,
  ...emulsifiers,
  ...flavorAdditives,
  ...otherAdditives,
  ...preservatives,
  ...thickeners,
};

const assessmentsByCode = new Map(
  [...elevatedRiskAssessments, ...noKnownRiskAssessments].flatMap(({ codes, risk, ...evidence }) =>
    codes.split(/\s+/).map((code) => [code, { risk, evidence }] as const),
  ),
);

function buildAdditive(
  [code, es, en, ...synonyms]: AdditiveRow,
  additiveFunction: AdditiveFunction,
): Additive {
  return {
    code,
    name: { es, en },
    synonyms,
    functionName: functionNames[additiveFunction],
    isSweetener: additiveFunction === 'sweetener',
    ...(assessmentsByCode.get(code) ?? { risk: 'notAssessed', evidence: null }),
  };
}

export const additives: readonly Additive[] = (Object.keys(functionNames) as AdditiveFunction[]).flatMap(
  (additiveFunction) =>
    (rowsByFunction[additiveFunction] ?? []).map((row) => buildAdditive(row, additiveFunction)),
);
