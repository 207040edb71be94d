import type { contribute as spanish } from '../es/contribute';

export const contribute: typeof spanish = {};
