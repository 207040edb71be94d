import type { LabelTranscription } from '@pilas/core/contribution';
import type { Extractor } from '@pilas/server/contributions/extractor';
import { buildCell, buildTranscription } from '../fixtures/build-transcription.ts';

/** The name and brand tell the user that these values were not read from the photos. */
export const sampleTranscription: LabelTranscription = buildTranscription({
  name: 'Rosquitas de queso (muestra)',
  brand: 'Datos de ejemplo',
  quantity: '35 g',
  categoryId: 'bakedSnacks',
  servingSize: { value: '35', unit: 'g' },
  cells: [
    buildCell('energyKcal', '498', 'kcal'),
    buildCell('totalFatG', '26', 'g'),
    buildCell('satFatG', '11', 'g'),
    buildCell('transFatG', '180', 'mg'),
    buildCell('carbohydratesG', '58', 'g'),
    buildCell('sugarsG', '2,4', 'g'),
    buildCell('addedSugarsG', '0', 'g'),
    buildCell('proteinG', '8', 'g'),
    buildCell('sodiumMg', '466', 'mg'),
    buildCell('energyKcal', '174', 'kcal', 'perServing'),
    buildCell('sodiumMg', '163', 'mg', 'perServing'),
  ],
  insignificantNutrients: ['fiberG'],
  ingredientsText:
    'Almidón de yuca, queso (leche, sal, cuajo), aceite de palma, huevo, sal. Contiene leche y huevo.',
});

/** Returns `transcription` whatever the photos show. */
export function createFakeExtractor(transcription = sampleTranscription): Extractor {
  return { transcribeLabel: async () => ({ status: 'completed', value: transcription }) };
}
