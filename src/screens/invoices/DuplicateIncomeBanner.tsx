import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import type { IssuedInvoice } from '../../domain/business/invoice';
import { findDuplicateIncome } from '../../domain/business/paymentCandidates';
import type { Transaction } from '../../domain/transactions/transaction';
import { useCandidateQuery } from '../../hooks/business/useCandidateQuery';
import { useFormat } from '../../hooks/useFormat';

interface DuplicateIncomeBannerProps {
  invoice: IssuedInvoice;
  accountId: string;
  /** In the account's currency; null while the typed text is not an amount. */
  amountMinor: number | null;
  onLink: (transaction: Transaction) => void;
}

/** Offers to link the income that the account already has, in place of adding it again. */
export function DuplicateIncomeBanner({
  invoice,
  accountId,
  amountMinor,
  onLink,
}: DuplicateIncomeBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useCandidateQuery(invoice);
  const income = amountMinor && findDuplicateIncome(query, { accountId, amountMinor });
  if (!income) return null;

  return (
    <Banner
      tone="caution"
      message={t('business.payment.duplicateIncome', {
        day: format.formatDay(income.date, 'short'),
      })}
      action={{ label: t('business.payment.linkExisting'), onPress: () => onLink(income) }}
    />
  );
}
