export * from './evaluate-alerts.ts';
export * from './health-profile.ts';
export { conditionRules, dietLimits } from './nutrient-rules.ts';
export * from './select-alternatives.ts';
export * from './types.ts';
