import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { buildProductRecord } from '../../test/build-product-record.ts';
import { buildExportRow, createColombianBarcode, formatJsonLines } from '../../test/export-fixtures.ts';
import { spawnEntryPoint } from '../../test/server-process.ts';
import { createTestDatabase } from '../../test/test-database.ts';
import { findProduct, findProductRecord, saveProduct } from '../products/product-repository.ts';
import { batchSize } from './batch-writer.ts';
import { maxLineBytes } from './formats/read-lines.ts';
import { importCatalog } from './import-catalog.ts';

const barcode = createColombianBarcode(1);
const jsonLine = formatJsonLines([buildExportRow({ product_name: 'Maní "Rico"' })]);
const tsv = `code\tproduct_name\tsodium_100g\n${barcode}\tManí "Rico"\t0.45\n`;

let database;
let directory;

beforeAll(async () => {
  database = await createTestDatabase();
  directory = await mkdtemp(path.join(tmpdir(), 'pilas-import-'));
});
beforeEach(() => database.pool.query('DELETE FROM products'));
afterAll(() => Promise.all([database.drop(), rm(directory, { recursive: true })]));

async function writeExport(content) {
  const filePath = path.join(directory, 'export');
  await writeFile(filePath, content);
  return filePath;
}

async function importContent(content, options?) {
  return importCatalog(database.pool, await writeExport(content), options);
}

function buildRows(rowCount) {
  return Array.from({ length: rowCount }, (_, index) =>
    buildExportRow({ code: createColombianBarcode(index) }),
  );
}

async function countProducts() {
  return (await database.pool.query('SELECT count(*)::integer FROM products')).rows[0].count;
}

function spawnImport(args) {
  return spawnEntryPoint('server/src/catalog-import/main.ts', { DATABASE_URL: database.url }, args);
}

describe('importCatalog', () => {
  it.each([
    ['JSONL', jsonLine],
    ['gzip JSONL', gzipSync(jsonLine)],
    ['JSONL without a final line feed', jsonLine.trim()],
    ['JSONL with a byte order mark and CRLF', `\uFEFF${jsonLine.replace('\n', '\r\n\r\n')}`],
    ['TSV', tsv],
    ['gzip TSV', gzipSync(tsv)],
    ['TSV with a byte order mark and CRLF', `\uFEFF${tsv.replaceAll('\n', '\r\n')}`],
  ])('imports %s', async (_, content) => {
    await importContent(content);

    expect(await findProduct(database.pool, barcode)).toMatchObject({ name: 'Maní "Rico"' });
  });

  it('scores a complete product', async () => {
    const header = 'code\tproduct_name\tenergy-kcal_100g\tsaturated-fat_100g\tsugars_100g\tsodium_100g';
    await importContent(`${header}\n${barcode}\tGaseosa\t36\t0\t9\t0\n`);

    expect((await findProduct(database.pool, barcode)).scoreResult).toMatchObject({
      score: 75,
      seals: ['sugars'],
    });
  });

  it('imports a product without nutrients as incomplete', async () => {
    await importContent(jsonLine);

    expect((await findProduct(database.pool, barcode)).scoreResult.status).toBe('incomplete');
  });

  it('reads a line that spans several chunks', async () => {
    const row = buildExportRow({ unused: 'ñ'.repeat(1_500_000) });

    expect(await importContent(gzipSync(formatJsonLines([row])))).toMatchObject({ inserted: 1 });
  });

  it('counts each skipped line under its reason', async () => {
    const rows = formatJsonLines([
      buildExportRow({ code: '7700000000010' }),
      buildExportRow({ code: '9520000000011' }),
    ]);
    const content = Buffer.concat([
      Buffer.from(`{"code":"95\n[]\n${rows}${jsonLine}`),
      Buffer.from(jsonLine, 'latin1'),
    ]);

    expect(await importContent(content)).toMatchObject({
      inserted: 1,
      malformed: 2,
      invalidBarcode: 1,
      otherCountry: 1,
      invalidEncoding: 1,
    });
  });

  it('skips a TSV line with missing columns', async () => {
    expect(await importContent(`${tsv}${barcode}\tPan\n`)).toMatchObject({ inserted: 1, malformed: 1 });
  });

  it('keeps foreign products with allCountries', async () => {
    const content = formatJsonLines([buildExportRow({ code: '9520000000011' })]);

    expect(await importContent(content, { allCountries: true })).toMatchObject({ inserted: 1 });
  });

  it('changes nothing when a file is imported again', async () => {
    await importContent(jsonLine);
    const product = await findProduct(database.pool, barcode);

    expect(await importContent(jsonLine)).toMatchObject({ inserted: 0, updated: 0, unchanged: 1 });
    expect(await findProduct(database.pool, barcode)).toEqual(product);
  });

  it('uses the last row of a barcode that is repeated in another batch', async () => {
    await importContent(formatJsonLines(buildRows(batchSize)) + jsonLine);

    expect((await findProduct(database.pool, barcode)).name).toBe('Maní "Rico"');
  });

  it.each([
    ['community', { source: 'community' }],
    ['moderated', { moderatedAt: '2026-01-15T12:00:00.000Z' }],
    ['hidden', { status: 'rejected' }],
  ])('does not overwrite a %s product', async (_, overrides) => {
    await saveProduct(database.pool, buildProductRecord({ barcode, name: 'Original', ...overrides }));

    expect(await importContent(jsonLine)).toMatchObject({ protected: 1 });
    expect((await findProductRecord(database.pool, barcode)).name).toBe('Original');
  });

  it('reports progress up to the whole file', async () => {
    const onProgress = vi.fn();
    await importContent(jsonLine, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(expect.anything(), 1);
  });

  it('fails when the database does', async () => {
    const brokenDatabase = { query: () => Promise.reject(new Error('connection lost')) };
    const filePath = await writeExport(formatJsonLines(buildRows(batchSize * 5)));

    await expect(importCatalog(brokenDatabase, filePath)).rejects.toThrow('connection lost');
  });
});

describe('a wrong file', () => {
  it.each([
    ['is empty', ''],
    ['ZIP archive', 'PK\u0003\u0004'],
    ['Parquet', 'PAR1\u0000'],
    ['UTF-16', Buffer.from(`\uFEFF${tsv}`, 'utf16le')],
    ['binary file', gzipSync('dump/\u0000\u0000')],
    ['HTML', '<!DOCTYPE html>\n<title>404</title>'],
    ['one JSON document', `[\n${jsonLine}]`],
    ['one JSON document', JSON.stringify(buildExportRow(), null, 2)],
    ['"code" field', '{"id":1}\n'],
    ['lacks the column', 'id\tname\n1\tPan\n'],
    ['carriage return', tsv.replaceAll('\n', '\r')],
    ['cells are quoted', '"code"\t"product_name"\n'],
    ['commas or semicolons', tsv.replaceAll('\t', ',')],
    ['truncated or corrupt gzip', gzipSync(jsonLine).subarray(0, -12)],
  ])('is refused with "%s"', async (cause, content) => {
    await expect(importContent(content)).rejects.toThrow(cause);
  });

  it('is refused at a line beyond the limit', async () => {
    await expect(importContent(Buffer.alloc(maxLineBytes + 1, '['))).rejects.toThrow('A line exceeds');
  });

  it.each([
    ['missing.jsonl', 'no such file'],
    ['.', 'directory'],
  ])('is refused at the path %s', async (name, cause) => {
    await expect(importCatalog(database.pool, path.join(directory, name))).rejects.toThrow(cause);
  });
});

describe('catalog:import', () => {
  it('ends with the counts by outcome and reason', async () => {
    const { child } = spawnImport([await writeExport(`${jsonLine}oops\n`), '--all-countries']);

    expect(await text(child.stdout)).toBe('Imported: 1\n  new: 1\nSkipped: 1\n  malformed line: 1\n');
  });

  it('prints the usage for an unknown option', async () => {
    expect(await spawnImport(['export', '--all']).exit).toEqual({
      exitCode: 1,
      stderr: expect.stringMatching(/^Usage/),
    });
  });

  it('completes the catalog when it is repeated after SIGKILL', async () => {
    const rowCount = batchSize * 20;
    const filePath = await writeExport(formatJsonLines(buildRows(rowCount)));
    const { child, exit } = spawnImport([filePath]);
    await expect.poll(countProducts, { interval: 10, timeout: 30_000 }).toBeGreaterThan(0);
    child.kill('SIGKILL');
    await exit;

    const { inserted, unchanged } = await importCatalog(database.pool, filePath);

    // A partial product would differ from its row, and count as updated.
    expect(inserted + unchanged).toBe(rowCount);
    expect(Math.min(inserted, unchanged)).toBeGreaterThan(0);
  });
});
