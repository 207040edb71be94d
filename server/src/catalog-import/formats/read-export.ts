import { CommandError } from '../../command.ts';
import type { ExportFormat } from './export-row.ts';
import { jsonlFormat } from './jsonl-format.ts';
import { readLines, type LineBatch } from './read-lines.ts';
import { createTsvFormat } from './tsv-format.ts';

/** A file must have a product or a header within this many lines. */
const maxLeadingLineCount = 20;

/** Patterns for the first line of files that are mistaken for an export. */
const wrongFileCauses: [RegExp, string][] = [
  [/^$/, 'it is empty'],
  [/^PK/, 'it is a ZIP archive or a spreadsheet'],
  [/^PAR1/, 'it is a Parquet file'],
  [/^\uFFFD{2}.\0|^\uFFFD{2}\0/, 'it is encoded as UTF-16, not UTF-8'],
  [/\0/, 'it is a binary file, such as a MongoDB dump or a tar archive'],
  [/\r/, 'its lines end with a carriage return alone, not with a line feed'],
  [/^</, 'it is an HTML or XML page, so the download probably failed'],
  [/^\[|^\{$/, 'it is one JSON document, not one product on each line'],
  [/^\{/, 'its lines are not JSON objects with a "code" field'],
  [/"code"\t/, 'its cells are quoted, which the original export never does'],
  [/\t/, 'its header lacks the column "code" or "product_name"'],
  [/\bcode"?[,;]/i, 'its columns are separated by commas or semicolons, not by tabs'],
];

/** Streams the non-blank product lines of an export. Throws a `CommandError` for any other kind of file. */
export async function* readExport(filePath: string): AsyncGenerator<LineBatch & { format: ExportFormat }> {
  let format: ExportFormat | null = null;
  let lines: Buffer[] = [];
  for await (const batch of readLines(filePath)) {
    lines = lines.concat(batch.lines.filter((line) => !isBlank(line)));
    if (!format) {
      const detection = detectFormat(lines.slice(0, maxLeadingLineCount).map(String));
      if (!detection && lines.length >= maxLeadingLineCount) break;
      if (!detection) continue;
      format = detection.format;
      lines = lines.slice(detection.headerLineCount);
    }
    yield { format, lines, progress: batch.progress };
    lines = [];
  }
  if (!format) throw createWrongFileError(filePath, String(lines[0] ?? '').trim());
}

function isBlank(line: Buffer): boolean {
  return line.every((byte) => byte === 0x20 || byte === 0x09 || byte === 0x0d);
}

function detectFormat(lines: string[]): { format: ExportFormat; headerLineCount: number } | null {
  // The last item of a JSON array is a valid line by itself.
  if (lines[0]?.trim() === '[') return null;
  for (const [index, line] of lines.entries()) {
    if (jsonlFormat.parseLine(line)?.code !== undefined) return { format: jsonlFormat, headerLineCount: 0 };
    const tsvFormat = createTsvFormat(line);
    if (tsvFormat) return { format: tsvFormat, headerLineCount: index + 1 };
  }
  return null;
}

function createWrongFileError(filePath: string, firstLine: string): CommandError {
  const cause = wrongFileCauses.find(([pattern]) => pattern.test(firstLine))?.[1];
  return new CommandError(
    `${filePath} is not an Open Food Facts export: ${cause ?? 'it has no JSON lines and no tab-separated header'}. ` +
      'Use openfoodfacts-products.jsonl.gz or en.openfoodfacts.org.products.csv.gz.',
  );
}
