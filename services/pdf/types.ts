export interface PdfPrinter {
  /** Prints `html` to a local PDF file named `fileName`, and resolves with the file's URI. */
  printToFile(html: string, fileName: string): Promise<string>;
}
