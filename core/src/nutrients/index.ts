export * from './nutrients.ts';
export * from './units.ts';
