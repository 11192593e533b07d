import { CsvError, parse } from 'csv-parse/sync';
import { ConfigurationError } from '../config.js';

/** Spreadsheets save one of these, depending on the locale. */
const DELIMITERS = [',', ';', '\t'];

export interface TableRow {
  lineNumber: number;
  cells: string[];
}

interface TableHeader {
  lineNumber: number;
  delimiter: string;
}

/** Converts "Evidence Type" to "evidence_type". */
export function normalizeName(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

/** Finds the first line that has all of `columnNames`; a title may stand above it. */
function findHeader(lines: string[], columnNames: string[]): TableHeader | undefined {
  for (const [index, line] of lines.entries()) {
    const delimiter = DELIMITERS.find((candidate) => {
      const names = line.replaceAll('"', '').split(candidate).map(normalizeName);
      return columnNames.every((name) => names.includes(name));
    });
    if (delimiter) return { lineNumber: index + 1, delimiter };
  }
  return undefined;
}

function parseRows(lines: string[], header: TableHeader, fileName: string): TableRow[] {
  const rows: TableRow[] = [];
  try {
    parse(lines.join('\n'), {
      delimiter: header.delimiter,
      from_line: header.lineNumber,
      relax_column_count: true,
      relax_quotes: true,
      skip_records_with_empty_values: true,
      trim: true,
      on_record(cells, { lines: lineNumber }) {
        rows.push({ lineNumber, cells: cells.map((cell) => cell.trim()) });
        return cells;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ConfigurationError(`${fileName} is not valid CSV: ${error.message}`, {
      cause: error,
    });
  }
  return rows;
}

/** Returns the non-empty rows below the header, with their cells in the order of `columnNames`. */
export function parseTable(text: string, columnNames: string[], fileName: string): TableRow[] {
  const lines = text.split(/\r\n?|\n/);
  const header = findHeader(lines, columnNames);
  const [headerRow, ...rows] = header ? parseRows(lines, header, fileName) : [];
  if (!headerRow) {
    throw new ConfigurationError(
      `${fileName} has no header with the columns ${columnNames.join(', ')}, separated by commas, semicolons or tabs.`,
    );
  }
  const headerNames = headerRow.cells.map(normalizeName);
  const repeatedName = columnNames.find(
    (name) => headerNames.indexOf(name) !== headerNames.lastIndexOf(name),
  );
  if (repeatedName)
    throw new ConfigurationError(`${fileName} has more than one ${repeatedName} column.`);

  return rows.map(({ lineNumber, cells }) => {
    if (cells.slice(headerNames.length).some(Boolean)) {
      throw new ConfigurationError(
        `${fileName} line ${lineNumber} has more cells than the header: put double quotes around a value that contains the separator.`,
      );
    }
    return { lineNumber, cells: columnNames.map((name) => cells[headerNames.indexOf(name)] ?? '') };
  });
}
