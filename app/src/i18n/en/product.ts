import type { product as spanish } from '../es/product';

export const product: typeof spanish = {};
