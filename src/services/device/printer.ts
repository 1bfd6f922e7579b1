import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { prepareSharedFile } from './files';

export interface Printer {
  /** Renders `html` to a PDF named `fileName` and opens the system share sheet. */
  sharePdf(document: { html: string; fileName: string }): Promise<void>;
}

export const phonePrinter: Printer = {
  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html });
    const sharedFile = prepareSharedFile(fileName);
    await new File(uri).move(sharedFile);
    await shareAsync(sharedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
