export * from './assistant.ts';
export * from './common.ts';
export * from './contributions.ts';
export * from './products.ts';
export * from './reports.ts';
