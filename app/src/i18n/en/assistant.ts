import type { assistant as spanish } from '../es/assistant';

export const assistant: typeof spanish = {};
