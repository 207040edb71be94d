export * from './assess-product.ts';
