import {
  issueInvoiceCallable,
  recordInvoicePaymentCallable,
  removeInvoicePaymentCallable,
  voidInvoiceCallable,
} from '../../../src/domain/business/invoiceCallables';
import type { CallableContract } from '../../../src/domain/callables/defineCallable';
import { type Callable, createCallable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { recordInvoicePayment, removeInvoicePayment } from './invoicePayments';
import { issueInvoice } from './issueInvoice';
import { type InvoiceTransaction, runInvoiceTransaction } from './runInvoiceTransaction';
import { voidInvoice } from './voidInvoice';

export interface InvoiceFunctions {
  issueInvoice: Callable<{ number: number }>;
  recordInvoicePayment: Callable<void>;
  removeInvoicePayment: Callable<void>;
  voidInvoice: Callable<void>;
}

export function createInvoiceFunctions(services: CoreServices): InvoiceFunctions {
  function createInvoiceCallable<Input extends { invoiceId: string }, Output>(
    contract: CallableContract<Input, Output>,
    changeInvoice: (context: InvoiceTransaction, input: Input, nowMs: number) => Promise<Output>,
  ): Callable<Output> {
    return createCallable(contract, services, ({ input, user }) =>
      runInvoiceTransaction(services.firestore, user.id, input.invoiceId, (context) =>
        changeInvoice(context, input, services.getNowMs()),
      ),
    );
  }

  return {
    issueInvoice: createInvoiceCallable(issueInvoiceCallable, issueInvoice),
    recordInvoicePayment: createInvoiceCallable(recordInvoicePaymentCallable, recordInvoicePayment),
    removeInvoicePayment: createInvoiceCallable(removeInvoicePaymentCallable, (context, input) =>
      removeInvoicePayment(context, input.paymentId),
    ),
    voidInvoice: createInvoiceCallable(voidInvoiceCallable, voidInvoice),
  };
}
