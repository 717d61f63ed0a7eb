import Papa from 'papaparse';

import { unescapeFormula } from '@/domain/csv/formatCsv';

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

/** Finds the delimiter and the row that yield the most known columns, one of them the title. */
export function findHeader(text: string): Header | null {
  const beginning = text.slice(0, HEADER_SEARCH_LENGTH);
  const countColumns = ({ columns }: Header): number => Object.keys(columns).length;
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(beginning, { delimiter, newline: '\n', preview: MAX_HEADER_ROW_COUNT })
      .data.map((cells, index) => ({
        delimiter,
        rowNumber: index + 1,
        cells,
        columns: findColumns(cells),
      }))
      .filter(({ columns }) => columns.title !== undefined),
  );
  return candidates.reduce<Header | null>(
    (best, header) => (!best || countColumns(header) > countColumns(best) ? header : best),
    null,
  );
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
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
      if (header.cells.every((cell, index) => cell === data[index])) return;

      const cells: Record<string, string> = {};
      for (const [name, index] of columnEntries) {
        cells[name] = unescapeFormula(data[index]?.trim() ?? '');
      }
      const hasExtraCells = !data.slice(header.cells.length).every(isBlank);
      const hasBrokenQuotes = errors.length > 0;
      if (!visitRow({ rowNumber, cells, hasExtraCells, hasBrokenQuotes })) parser.abort();
    },
  });
}
