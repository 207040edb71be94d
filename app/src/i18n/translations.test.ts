import { selectLanguage } from './createI18n';
import { en } from './en';
import { es } from './es';
import { formattersByLanguage } from './formatters';

function listEntries(resources, prefix = '') {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(resources) {
  return listEntries(resources)
    .map(([key]) => key)
    .sort();
}

function mapPlaceholders(resources) {
  return Object.fromEntries(
    listEntries(resources).map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]),
  );
}

it('has the same keys in Spanish and English', () => {
  expect(listKeys(en)).toEqual(listKeys(es));
});

it('has the same placeholders in Spanish and English', () => {
  expect(mapPlaceholders(en)).toEqual(mapPlaceholders(es));
});

it("follows the phone's first supported language", () => {
  expect(selectLanguage([{ languageCode: 'fr' }, { languageCode: 'en' }, { languageCode: 'es' }])).toBe('en');
});

it('falls back to Spanish', () => {
  expect(selectLanguage([{ languageCode: 'fr' }])).toBe('es');
});

it('writes a decimal comma in Spanish', () => {
  expect(formattersByLanguage.es.formatNumber(2.4)).toBe('2,4');
});
