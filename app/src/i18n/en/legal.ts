import type { legal as spanish } from '../es/legal';

export const legal: typeof spanish = {};
