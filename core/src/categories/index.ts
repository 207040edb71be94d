export * from './categories.ts';
export * from './types.ts';
