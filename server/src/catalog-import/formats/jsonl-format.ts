import { colombiaTag, isObject, type ExportFormat } from './export-row.ts';

/**
 * Matches every line that can be Colombian: it has the country tag, a `code` whose first significant digits
 * are 77, or a letter, digit or colon written as a \u escape, which could hide either.
 */
const candidatePattern = new RegExp(
  String.raw`${colombiaTag}|"code"\s*:\s*"?[^1-9",]{0,99}7[^\d",]{0,99}7|\\u00(?:3[\daA]|[67])`,
);

export const jsonlFormat: ExportFormat = {
  isForeignLine(line) {
    // Decoding as Latin-1 is a plain copy, and preserves the ASCII text of the pattern.
    const text = line.toString('latin1').trim();
    return text.startsWith('{') && text.endsWith('}') && !candidatePattern.test(text);
  },

  parseLine(line) {
    try {
      const row: unknown = JSON.parse(line.trim());
      return isObject(row) ? row : null;
    } catch {
      return null;
    }
  },
};
