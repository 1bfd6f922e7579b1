import type { InvoiceFormValues } from '../../../domain/business/invoiceForm';
import type { FormValues } from '../../../hooks/useFormValues';

/** The props of each group of fields in the invoice editor. */
export type InvoiceFormProps = FormValues<InvoiceFormValues>;
