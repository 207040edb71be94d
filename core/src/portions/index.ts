export * from './portions.ts';
