import type { DraftField, DraftIssueCode, PlausibilityWarningCode } from '@pilas/core/contribution';
import type { Allergen } from '@pilas/core/ingredients';
import type { RevisionCause } from '../contributions/revision-repository.ts';
import type { Report } from '../reports/report-repository.ts';
import { attemptLimits } from './sessions.ts';

export const fieldLabels: Record<DraftField, string> = {
  name: 'Nombre',
  brand: 'Marca',
  categoryId: 'Categoría',
  quantity: 'Contenido neto',
  ingredientsText: 'Ingredientes',
  isLiquid: 'Valores',
  preparation: 'Estado',
  servingSize: 'Porción',
  energyKcal: 'Calorías',
  totalFatG: 'Grasa total',
  satFatG: 'Grasa saturada',
  transFatG: 'Grasa trans',
  carbohydratesG: 'Carbohidratos totales',
  fiberG: 'Fibra dietaria',
  sugarsG: 'Azúcares totales',
  addedSugarsG: 'Azúcares añadidos',
  proteinG: 'Proteína',
  sodiumMg: 'Sodio',
  hasSweeteners: 'Declara edulcorantes',
};

export const allergenLabels: Record<Allergen, string> = {
  gluten: 'Gluten',
  milk: 'Leche',
  egg: 'Huevo',
  peanut: 'Maní',
  treeNuts: 'Frutos secos',
  soy: 'Soya',
  fish: 'Pescado',
  shellfish: 'Mariscos',
  sesame: 'Ajonjolí',
  sulfites: 'Sulfitos',
};

export const issueTexts: Record<DraftIssueCode, string> = {
  required: 'Este dato es obligatorio.',
  tooLong: 'El texto es demasiado largo.',
  containsUrl: 'No puede llevar una dirección web.',
  invalidText: 'Tiene caracteres que no se pueden guardar.',
  unknownCategory: 'Elige una categoría de la lista.',
  invalidNumber: 'Escribe un número.',
  ambiguousNumber: 'Escríbelo sin separador de miles y con máximo dos decimales.',
  negative: 'No puede ser negativo.',
  notPositive: 'Debe ser mayor que cero.',
  tooLarge: 'El valor es demasiado alto.',
};

/** Each text is followed by the warning's reference amount. */
export const warningTexts: Record<PlausibilityWarningCode, string> = {
  servingColumnMismatch: 'La columna por porción da',
  exceedsSugars: 'Supera los azúcares totales, que son',
  exceedsCarbohydrates: 'Supera los carbohidratos, que son',
  exceedsTotalFat: 'Saturada y trans superan la grasa total, que es',
  macronutrientsExceedMass: 'Grasa, carbohidratos y proteína suman',
  energyMismatch: 'Grasa, carbohidratos y proteína dan',
};

const reportReasonLabels: Record<Report['reason'], string> = {
  nutrients: 'Tabla nutricional',
  ingredients: 'Ingredientes o alérgenos',
  identity: 'Nombre o marca',
  category: 'Categoría',
  photo: 'Foto',
  incorrect: 'Respuesta incorrecta',
  unsafe: 'Respuesta peligrosa',
  offensive: 'Respuesta ofensiva',
  other: 'Otro motivo',
};

const revisionLabels: Record<RevisionCause, string> = {
  catalog: 'Datos del catálogo',
  contribution: 'Aporte de la comunidad',
  approval: 'Aporte aprobado',
  edit: 'Editado por moderación',
  rejection: 'Aporte rechazado',
  removal: 'Producto ocultado',
  restoration: 'Versión restaurada',
};

/** The labels that templates look up by key. */
export const templateLabels = {
  fields: fieldLabels,
  allergens: allergenLabels,
  reportReasons: reportReasonLabels,
  revisions: revisionLabels,
  photos: { front: 'Frente', nutrition: 'Tabla nutricional', ingredients: 'Ingredientes' },
  queues: { products: 'Productos', corrections: 'Correcciones', reports: 'Reportes', blocks: 'Bloqueos' },
  ratings: { excellent: 'Excelente', good: 'Bueno', mediocre: 'Mediocre', poor: 'Malo' },
};

export const noticeTexts = {
  approved: 'Aporte aprobado.',
  rejected: 'Aporte rechazado.',
  saved: 'Cambios guardados.',
  blocked: 'Instalación bloqueada. Sus aportes pendientes quedaron rechazados.',
  unblocked: 'Instalación desbloqueada.',
  resolved: 'Reporte resuelto.',
  hidden: 'El producto ya no aparece en la app.',
  restored: 'Versión restaurada.',
};
export type Notice = keyof typeof noticeTexts;

export const signInErrorTexts = {
  wrongPassword: 'La contraseña no es correcta.',
  tooManyAttempts: `Demasiados intentos. Vuelve a probar en ${attemptLimits.windowMinutes} minutos.`,
};

/** By `HttpError` code. */
export const errorTexts: Record<string, string> = {
  notFound: 'No encontramos lo que buscas.',
  invalidRequest: 'La dirección o el formulario no son válidos.',
  invalidBarcode: 'Ese código de barras no es válido. Revisa los dígitos.',
  alreadyModerated: 'Este aporte ya fue revisado.',
  hasPendingContributions: 'Revisa primero los aportes pendientes de este producto.',
  forbidden: 'El formulario venció. Vuelve a cargar la página e inténtalo otra vez.',
  rateLimited: 'Demasiadas solicitudes. Espera un minuto.',
};
export const defaultErrorText = 'Algo falló en el servidor. Inténtalo de nuevo en un momento.';
