import { decodeHTMLStrict } from 'entities';
import type { ExportRow } from './formats/export-row.ts';

const maxNameLength = 200;
const maxShortTextLength = 100;

/** What contributors and their apps enter in place of a value. */
const placeholderPattern =
  /^(?:\W*|null|undefined|unknown|none|n\/?a|x+|(?:cargando|loading|chargement)\W*)$/i;

/** Returns the first of `fields` that has text, without HTML or characters that PostgreSQL rejects. */
function readText(row: ExportRow, fields: string[]): string | null {
  for (const field of fields) {
    const value = row[field];
    if (typeof value !== 'string') continue;
    // Some fields were escaped twice, as in "&amp;quot;".
    const decodedText = value.includes('&') ? decodeHTMLStrict(decodeHTMLStrict(value)) : value;
    const text = decodedText
      .replace(/<\/?(?:b|i|em|strong|span|p|br)\b[^<>]{0,100}>/gi, ' ')
      .replace(/[^\P{Cc}\n]|\p{Cs}/gu, ' ')
      .replace(/ {2,}/g, ' ')
      .trim()
      .normalize();
    if (/[^\p{ASCII}…]/u.test(text) || !placeholderPattern.test(text)) return text;
  }
  return null;
}

function toSingleLine(text: string, maxLength: number): string {
  const line = text.replace(/\s+/g, ' ').trim();
  return line.length <= maxLength ? line : `${line.slice(0, maxLength - 1).replace(/\p{Cs}$/u, '')}…`;
}

export function readName(row: ExportRow): string | null {
  const fields = ['product_name_es', 'product_name', 'product_name_en', 'generic_name_es', 'generic_name'];
  const name = readText(row, fields);
  if (name === null || /^\d{6,}$/.test(name)) return null;
  // Some apps append the brand on every edit: "Maizitos - Ramo - Ramo".
  return toSingleLine([...new Set(name.split(' - '))].join(' - '), maxNameLength);
}

/** Returns the first brand; the others are usually its owners. */
export function readBrand(row: ExportRow): string | null {
  const [brand = ''] = readText(row, ['brands', 'brands_en', 'brands_tags'])?.split(',') ?? [];
  return toSingleLine(brand.replace(/^[a-z]{2}:/, ''), maxShortTextLength) || null;
}

export function readQuantityText(row: ExportRow, field: 'quantity' | 'serving_size'): string | null {
  const text = readText(row, [field]);
  return text && toSingleLine(text, maxShortTextLength);
}

/** The list is never shortened, since its end names the allergens. Underscores are the source's bold markup. */
export function readIngredientsText(row: ExportRow): string | null {
  const text = readText(row, ['ingredients_text_es', 'ingredients_text', 'ingredients_text_en']);
  return (
    text
      ?.replace(/(?<=\p{L})_+(?=\p{L})/gu, ' ')
      .replaceAll('_', '')
      .trim() || null
  );
}
