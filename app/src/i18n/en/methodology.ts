import type { methodology as spanish } from '../es/methodology';

export const methodology: typeof spanish = {};
