export * from './parse-quantity.ts';
