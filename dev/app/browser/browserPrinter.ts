import type { Printer } from '../../../src/services/device/printer';

/** Opens the document in a new tab, from which the browser can print it to a PDF. */
export const browserPrinter: Printer = {
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
  },
};
