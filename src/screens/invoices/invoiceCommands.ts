import { explainNotificationPermission } from '../../components/calendar/explainNotificationPermission';
import { confirmAction } from '../../components/feedback/dialog';
import { showToast } from '../../components/feedback/toast';
import {
  type DraftInvoice,
  formatInvoiceNumber,
  type InvoicePayment,
  type IssuedInvoice,
} from '../../domain/business/invoice';
import { getTotalMinor } from '../../domain/business/invoiceTotals';
import { AppError } from '../../domain/errors/AppError';
import { i18n } from '../../i18n/i18n';
import {
  issueInvoice,
  removeInvoicePayment,
  voidInvoice,
} from '../../state/business/businessActions';
import { selectBusinessProfile } from '../../state/business/businessSelectors';
import { useDataStore } from '../../state/dataStore';
import { getFormat } from '../../state/getFormat';
import { openRoute } from '../../state/navigationRef';
import { getServices } from '../../state/serviceRegistry';

async function offerToFillProfile(): Promise<void> {
  const isAccepted = await confirmAction({
    icon: 'business-outline',
    title: i18n.t('business.profile.title'),
    message: i18n.t('business.errors.missing-profile'),
    confirmLabel: i18n.t('common.continue'),
  });
  if (isAccepted) openRoute('BusinessProfile', undefined);
}

export async function confirmAndIssue(draft: DraftInvoice): Promise<void> {
  const totalMinor = getTotalMinor(draft);
  if (totalMinor <= 0) throw new AppError('business/nothing-to-bill');
  if (!selectBusinessProfile(useDataStore.getState())) return offerToFillProfile();

  const isConfirmed = await confirmAction({
    icon: 'paper-plane-outline',
    title: i18n.t('business.issue.title'),
    message: i18n.t('business.issue.message', {
      client: draft.clientName,
      amount: getFormat().formatMoney(totalMinor, draft.currency, { isAlwaysVisible: true }),
    }),
    confirmLabel: i18n.t('business.issue.confirm'),
  });
  if (!isConfirmed) return;

  const number = formatInvoiceNumber(await issueInvoice(draft));
  getServices().haptics.play('success');
  showToast(i18n.t('business.issue.done', { number }));
  await explainNotificationPermission();
}

export async function confirmAndVoid(invoice: IssuedInvoice): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('business.void.title', { number: formatInvoiceNumber(invoice.number) }),
    message: i18n.t('business.void.message'),
    confirmLabel: i18n.t('business.void.action'),
    isDestructive: true,
  });
  if (isConfirmed) await voidInvoice(invoice.id);
}

export async function confirmAndRemovePayment(
  invoice: IssuedInvoice,
  payment: InvoicePayment,
): Promise<void> {
  const isConfirmed = await confirmAction({
    title: i18n.t('business.payment.removeTitle'),
    message: payment.isRecorded ? i18n.t('business.payment.removeRecordedMessage') : undefined,
    confirmLabel: i18n.t('business.payment.remove'),
    isDestructive: true,
  });
  if (isConfirmed) await removeInvoicePayment(invoice.id, payment.id);
}
