import type { report as spanish } from '../es/report';

export const report: typeof spanish = {};
