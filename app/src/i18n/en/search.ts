import type { search as spanish } from '../es/search';

export const search: typeof spanish = {};
