import { z } from 'zod';

import { formatAmountInput } from '../money/formatMoney';
import { getDecimalSeparator } from '../money/getNumberFormat';
import { parseAmountInput, parseDecimalInput } from '../money/parseAmountInput';
import { titleSchema } from '../validation/fields';
import {
  FRACTION_DIGIT_COUNT,
  type InvoiceContent,
  invoiceContentSchema,
  type InvoiceLine,
  invoiceLineSchema,
} from './invoice';
import { isWithinAmountLimit } from './invoiceTotals';

// A line keeps its typed text, so that changing the invoice's currency keeps the typed figures.
const lineFormFields = z.object({
  description: z.string(),
  quantityText: z.string(),
  unitPriceText: z.string(),
});
export type LineFormValues = z.infer<typeof lineFormFields>;

export const BLANK_LINE: LineFormValues = { description: '', quantityText: '1', unitPriceText: '' };

const invoiceFormFields = invoiceContentSchema.omit({ taxPercent: true }).extend({
  clientName: z.string(),
  lines: z.array(lineFormFields),
  taxText: z.string(),
});
export type InvoiceFormValues = z.infer<typeof invoiceFormFields>;

function convertLine(
  values: LineFormValues,
  currency: string,
  locale: string,
): Record<keyof InvoiceLine, unknown> {
  return {
    description: values.description.trim(),
    quantity: parseDecimalInput(values.quantityText, FRACTION_DIGIT_COUNT, locale),
    unitPriceMinor: parseAmountInput({ text: values.unitPriceText, currency, locale }),
  };
}

/** Its issues have the paths of `InvoiceLine`. */
export function parseLine(
  values: LineFormValues,
  currency: string,
  locale: string,
): z.ZodSafeParseResult<InvoiceLine> {
  return invoiceLineSchema.safeParse(convertLine(values, currency, locale));
}

/** Empty text is no tax. Returns undefined when `text` is not a percentage from 0 to 100. */
export function parseTaxPercent(text: string, locale: string): number | undefined {
  const numberText = text.replace(/[%％]/, '').trim();
  const percent =
    numberText === '' ? 0 : parseDecimalInput(numberText, FRACTION_DIGIT_COUNT, locale);
  return invoiceContentSchema.shape.taxPercent.safeParse(percent).data;
}

export function createInvoiceFormSchema(
  locale: string,
): z.ZodType<InvoiceContent, InvoiceFormValues> {
  return invoiceFormFields.transform(({ taxText, ...values }, context) => {
    const clientName = values.clientName.trim();
    const lines = values.lines.flatMap(
      (line) => parseLine(line, values.currency, locale).data ?? [],
    );
    const taxPercent = parseTaxPercent(taxText, locale);
    const content = {
      ...values,
      clientName,
      clientDetails: values.clientDetails.trim(),
      note: values.note.trim(),
      lines,
      taxPercent: taxPercent ?? 0,
    };
    const validity = {
      clientName: titleSchema.safeParse(clientName).success,
      lines: lines.length === values.lines.length && isWithinAmountLimit(content),
      taxText: taxPercent !== undefined,
      dueDate: values.dueDate >= values.issueDate,
    };
    for (const [field, isValid] of Object.entries(validity)) {
      if (!isValid) context.issues.push({ code: 'custom', path: [field], input: values });
    }
    return content;
  });
}

function formatDecimalInput(value: number, locale: string): string {
  return String(value).replace('.', getDecimalSeparator(locale));
}

export function formatTaxInput(taxPercent: number, locale: string): string {
  return taxPercent === 0 ? '' : formatDecimalInput(taxPercent, locale);
}

export function getInvoiceFormValues(content: InvoiceContent, locale: string): InvoiceFormValues {
  const { clientName, clientDetails, currency, issueDate, dueDate, note, language } = content;
  return {
    clientName,
    clientDetails,
    currency,
    issueDate,
    dueDate,
    note,
    language,
    taxText: formatTaxInput(content.taxPercent, locale),
    lines: content.lines.map(({ description, quantity, unitPriceMinor }) => ({
      description,
      quantityText: formatDecimalInput(quantity, locale),
      unitPriceText: formatAmountInput({ amountMinor: unitPriceMinor, currency, locale }),
    })),
  };
}
