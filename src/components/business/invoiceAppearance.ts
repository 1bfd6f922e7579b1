import type { InvoiceStatus } from '../../domain/business/invoiceStatus';
import type { ColorName } from '../../theme/colors';

export const INVOICE_STATUS_COLORS: Record<InvoiceStatus, ColorName> = {
  overdue: 'negative',
  sent: 'blue',
  draft: 'grey',
  paid: 'positive',
  void: 'grey',
};

/** Marks a due date on the calendar, in a hue that no item kind uses. */
export const INVOICE_MARKER_COLOR: ColorName = 'fuchsia';
