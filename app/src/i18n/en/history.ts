import type { history as spanish } from '../es/history';

export const history: typeof spanish = {};
