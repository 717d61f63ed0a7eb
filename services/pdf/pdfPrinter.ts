import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { getExportFile } from '@/services/files/exportFiles';

import type { PdfPrinter } from './types';

/** The option applies on iOS only; Android takes the page's own `@page` margins. */
const MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const pdfPrinter: PdfPrinter = {
  async printToFile(html, fileName) {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    // The share sheet shows the file's name, and the printed file's is random.
    const namedFile = getExportFile(fileName);
    await new File(uri).move(namedFile, { overwrite: true });
    return namedFile.uri;
  },
};
