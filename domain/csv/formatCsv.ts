import Papa from 'papaparse';

export const CSV_MIME_TYPE = 'text/csv';

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';

/** A cell that a spreadsheet would evaluate. Leading apostrophes match so that escaping inverts. */
const FORMULA_PATTERN = /^'*[=+\-@\t\r\n]/;

/** Returns CSV in which no text cell can run as a formula. `null` is an empty cell. */
export function formatCsv(rows: (string | number | null)[][]): string {
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

/** Removes the apostrophe that `formatCsv`, like WooCommerce, puts before a formula. */
export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
