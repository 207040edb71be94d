import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertRow } from '../convert-row.ts';
import { jsonlFormat } from './jsonl-format.ts';
import { createTsvFormat } from './tsv-format.ts';

const codeArbitrary = fc.constantFrom(
  '7700000000019',
  '07700000000019',
  ' 7-7 10000000018',
  '\t7700000000019',
  '0000077000002',
  7700000000019,
  '9520000000011',
);
const countriesArbitrary = fc.subarray(['en:peru', 'en:colombia']);

function isColombian(row) {
  return convertRow(row, { allCountries: false }).reason !== 'otherCountry';
}

function escapeCharacter(json, index) {
  if (!/[a-z\d]/.test(json[index] ?? '')) return json;
  return `${json.slice(0, index)}\\u00${json.charCodeAt(index).toString(16)}${json.slice(index + 1)}`;
}

describe('isForeignLine', () => {
  it('never rejects a JSON line that a full parse keeps', () => {
    const spaceArbitrary = fc.constantFrom('', ' ', '\t');
    const property = fc.property(
      codeArbitrary,
      countriesArbitrary,
      spaceArbitrary,
      fc.nat(160),
      (code, countries, space, index) => {
        const json = `{"image":{"code":"1"},"code"${space}:${space}${JSON.stringify(code)},"countries_tags":${JSON.stringify(countries)}}`;
        const line = escapeCharacter(json, index);
        const row = jsonlFormat.parseLine(line);

        return !(row && isColombian(row) && jsonlFormat.isForeignLine(Buffer.from(line)));
      },
    );

    fc.assert(property, { seed: 1, numRuns: 2000 });
  });

  it('never rejects a tab-separated line that a full parse keeps', () => {
    const format = createTsvFormat('product_name\tcode\tcountries_tags');
    const property = fc.property(codeArbitrary, countriesArbitrary, (code, countries) => {
      const line = ['Pan', code, countries].join('\t');
      const row = format.parseLine(line);

      return !(row && isColombian(row) && format.isForeignLine(Buffer.from(line)));
    });

    fc.assert(property, { seed: 1, numRuns: 200 });
  });

  it('rejects a foreign product whose text has the escapes that the dump uses', () => {
    const line = String.raw`{"code":"9520000000011","product_name":"Sal \u0026 \u003c 770"}`;

    expect(jsonlFormat.isForeignLine(Buffer.from(line))).toBe(true);
  });
});
