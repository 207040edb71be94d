import { z } from 'zod';
import { nutrientKeys } from '../nutrients/index.ts';

export const photoRejectionReasons = ['notFood', 'notALabel', 'unreadable', 'differentProducts'] as const;
export type PhotoRejectionReason = (typeof photoRejectionReasons)[number];

const printedNumberSchema = z
  .string()
  .describe(
    'The digits and separators exactly as printed, without the unit, such as "2,4", "1.840" or "<0,5".',
  );

const tableCellSchema = z.object({
  nutrient: z.enum([...nutrientKeys, 'salt']).describe('The row. The suffix of this key is not the unit.'),
  column: z.enum(['per100g', 'per100ml', 'perServing']),
  value: printedNumberSchema.nullable(),
  unit: z.enum(['kcal', 'kJ', 'g', 'mg']).describe('The printed unit.'),
});
export type TableCell = z.infer<typeof tableCellSchema>;

/** What a package prints, with no arithmetic applied. The descriptions are part of the model's prompt. */
export const labelTranscriptionSchema = z.object({
  rejectionReason: z.enum(photoRejectionReasons).nullable(),
  name: z.string().nullable().describe('The product name with its flavor, without the brand.'),
  brand: z.string().nullable(),
  quantity: z.string().nullable().describe('The net content with its unit, such as "330 ml".'),
  categoryId: z.string().nullable(),
  servingSize: z.object({ value: printedNumberSchema, unit: z.enum(['g', 'ml']) }).nullable(),
  preparedServingMl: printedNumberSchema
    .nullable()
    .describe('For a powder or concentrate, the printed volume in ml that one serving makes.'),
  isPer100ColumnPrepared: z
    .boolean()
    .describe('True when the per-100 column is stated for the prepared product.'),
  cells: z.array(tableCellSchema).describe('One entry for each cell of the nutrition table.'),
  insignificantNutrients: z
    .array(z.enum(nutrientKeys))
    .describe('The nutrients listed after "No es fuente significativa de".'),
  hasSweetenerSeal: z.boolean().describe('True when the package shows "CONTIENE EDULCORANTES".'),
  ingredientsText: z
    .string()
    .nullable()
    .describe('The ingredient list verbatim, followed by any "Contiene" and "Puede contener" statements.'),
});
export type LabelTranscription = z.infer<typeof labelTranscriptionSchema>;
