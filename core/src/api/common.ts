import { z } from 'zod';
import { parseBarcode } from '../barcode/index.ts';

export const installIdHeader = 'x-install-id';

/** The body of every error response. The app translates `code`; `message` is for developers. */
export const errorResponseSchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

/** Accepts any spelling of a barcode and outputs its product key. 8 ambiguous digits are read as EAN-8. */
export const barcodeSchema = z
  .string()
  .max(32)
  .transform((input, context) => {
    const result = parseBarcode(input);
    if (result.status === 'valid') return result.keys[0];
    context.addIssue({ code: 'custom', message: `barcode is not an EAN or UPC code: ${result.error}` });
    return z.NEVER;
  });

/** A string of at most `maxLength` UTF-16 units that PostgreSQL can store in text and jsonb columns. */
export function createTextSchema(maxLength: number) {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\p{Cs}]/u.test(text), 'Text must not contain NUL or a lone surrogate');
}
