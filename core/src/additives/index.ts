export { additives } from './additives.ts';
export { findAdditive, getAdditiveRisk, normalizeAdditiveCode, removeRedundantCodes } from './codes.ts';
export * from './types.ts';
