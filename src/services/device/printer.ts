import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { PaperFormat } from '../../domain/business/paperFormat';
import { prepareSharedFile } from './files';

export interface Printer {
  /** Renders `html` to a PDF named `fileName` and opens the system share sheet. */
  sharePdf(document: { html: string; fileName: string; paper: PaperFormat }): Promise<void>;
}

export const phonePrinter: Printer = {
  async sharePdf({ html, fileName, paper: { width, height, margin } }) {
    // `margins` applies on iOS only; Android takes them from the `@page` rule of `html`.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const { uri } = await printToFileAsync({ html, width, height, margins });
    const sharedFile = prepareSharedFile(fileName);
    await new File(uri).move(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
