import type { z } from 'zod';

/** Returns null when `json` is absent, malformed or does not match `schema`. */
export function parseStoredJson<Value>(json: string | null, schema: z.ZodType<Value>): Value | null {
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
