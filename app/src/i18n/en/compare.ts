import type { compare as spanish } from '../es/compare';

export const compare: typeof spanish = {};
