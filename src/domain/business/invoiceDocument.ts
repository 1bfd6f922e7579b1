import type { Language } from '../users/user';

export interface LabelledText {
  label: string;
  text: string;
}

export interface DocumentLine {
  description: string;
  quantity: string;
  unitPrice: string;
  amount: string;
}

/** An invoice as plain text in one language. The preview and the PDF both lay this out. */
export interface InvoiceDocument {
  language: Language;
  title: string;
  /** Empty for a draft. */
  number: string;
  /** "Draft", "Paid" or "Void"; empty for an open invoice. */
  stamp: string;
  issuer: { name: string; details: string };
  client: { label: string; name: string; details: string };
  dates: LabelledText[];
  columns: DocumentLine;
  lines: DocumentLine[];
  /** The rows above `total`: subtotal, tax and what is paid. */
  subtotals: LabelledText[];
  total: LabelledText;
  /** Payment details and notes. */
  sections: LabelledText[];
}
