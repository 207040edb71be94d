import type { paywall as spanish } from '../es/paywall';

export const paywall: typeof spanish = {};
