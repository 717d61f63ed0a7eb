import Papa from 'papaparse';

import { unescapeFormula } from '@/domain/csv/formatCsv';

import { normalizeLineBreaks } from './cellText';
import { type ColumnIndexes, type ColumnName, findColumns } from './columns';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW_COUNT = 30;
const HEADER_SEARCH_LENGTH = 20_000;

export interface Header {
  delimiter: string;
  rowNumber: number;
  cells: string[];
  columns: ColumnIndexes;
}

export interface Row {
  /** As a spreadsheet shows it: from 1, counting blank rows and those above the header. */
  rowNumber: number;
  /** Trimmed text. A column that the file lacks is `undefined`. */
  cells: Partial<Record<ColumnName, string>>;
  hasExtraCells: boolean;
  hasBrokenQuotes: boolean;
}

function countColumns({ columns }: Header): number {
  return Object.keys(columns).length;
}

/** Finds the delimiter and the row that yield the most known columns. One must be the title. */
export function findHeader(text: string): Header | null {
  const textPrefix = text.slice(0, HEADER_SEARCH_LENGTH);
  const candidates = DELIMITERS.flatMap((delimiter) => {
    const options = { delimiter, newline: '\n' as const, preview: MAX_HEADER_ROW_COUNT };
    return Papa.parse<string[]>(textPrefix, options).data.map((cells, index) => ({
      delimiter,
      rowNumber: index + 1,
      cells,
      columns: findColumns(cells),
    }));
  });
  const maxCount = Math.max(...candidates.map(countColumns));
  const header = candidates.find(
    (candidate) => countColumns(candidate) === maxCount && candidate.columns.title !== undefined,
  );
  return header ?? null;
}

/** A code fence, which remains around a table copied from a chat, counts as blank. */
function isBlank(cell: string): boolean {
  return /^\s*(```\s*)?$/.test(cell);
}

/** Visits the data rows, without blank ones and repeated headers, until `visitRow` returns false. */
export function readRows(text: string, header: Header, visitRow: (row: Row) => boolean): void {
  const columnEntries = Object.entries(header.columns);
  let rowNumber = 0;

  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (rowNumber <= header.rowNumber || data.every(isBlank)) return;
      if (header.cells.every((cell, index) => cell.trim() === data[index]?.trim())) return;

      const cells: Record<string, string> = {};
      for (const [name, index] of columnEntries) {
        cells[name] = unescapeFormula(normalizeLineBreaks(data[index]?.trim() ?? ''));
      }
      const hasExtraCells = !data.slice(header.cells.length).every(isBlank);
      const hasBrokenQuotes = errors.length > 0;
      if (!visitRow({ rowNumber, cells, hasExtraCells, hasBrokenQuotes })) parser.abort();
    },
  });
}
