import { colombiaTag, type ExportFormat, type ExportRow } from './export-row.ts';

/** Returns the format that `headerLine` describes, or null if it is not the header of an export. */
export function createTsvFormat(headerLine: string): ExportFormat | null {
  const columns = headerLine.split('\t').map((column) => column.trim().toLowerCase());
  const codeIndex = columns.indexOf('code');
  const hasSeveralLines = headerLine.trim().includes('\r');
  if (hasSeveralLines || codeIndex === -1 || !columns.some((column) => column.startsWith('product_name')))
    return null;

  return {
    isForeignLine(line) {
      const text = line.toString('latin1');
      const leadingCells = text.split('\t', codeIndex + 2);
      const code = leadingCells[codeIndex] ?? '';
      return leadingCells.length > 1 && !/^[^1-9]*7\D*7/.test(code) && !text.includes(colombiaTag);
    },

    // The export has no quoting or escaping: a quotation mark is a literal character.
    parseLine(line) {
      const cells = line.split('\t');
      if (cells.length !== columns.length) return null;
      const row: ExportRow = {};
      columns.forEach((column, index) => {
        const cell = cells[index]?.trim();
        if (cell) row[column] = cell;
      });
      return row;
    },
  };
}
