import type { PdfPrinter } from '@/services/pdf/types';

/** Returns the page itself as a data URI, in place of a printed file. */
export const pdfPrinterStandIn: PdfPrinter = {
  printToFile: async (html) => `data:text/html;charset=utf-8,${encodeURIComponent(html)}`,
};
