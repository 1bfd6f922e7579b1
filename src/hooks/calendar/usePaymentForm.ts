import { useState } from 'react';

import type { Account } from '../../domain/accounts/account';
import type { Occurrence } from '../../domain/calendar/occurrences';
import type { PaymentRecord } from '../../domain/calendar/paymentWrites';
import type { Day } from '../../domain/dates/day';
import { getExpectedFlows } from '../../domain/projection/expectedFlows';
import { findBilledCard } from '../../domain/projection/findBilledCard';
import { useDeviceStore } from '../../state/deviceStore';
import { useActiveAccounts } from '../accounts/useActiveAccounts';
import { useProjectionSource } from '../projection/useProjectionSource';
import { useCurrencyConverter } from '../rates/useCurrencyConverter';
import { useFormat } from '../useFormat';

interface PaymentForm {
  account: Account | undefined;
  /** In the account's currency. */
  amountText: string;
  date: Day;
  isAmountInvalid: boolean;
  setAccountId: (accountId: string) => void;
  setAmountText: (text: string) => void;
  setDate: (date: Day) => void;
  /** Returns undefined, and turns on `isAmountInvalid`, when the fields are not valid. */
  validate: () => PaymentRecord | undefined;
}

/** The transaction to record for `occurrence`, prefilled with its account and expected amount. */
export function usePaymentForm({ content, day }: Occurrence): PaymentForm {
  const format = useFormat();
  const accounts = useActiveAccounts();
  const today = useDeviceStore((state) => state.today);
  const billedCard = findBilledCard(content, getExpectedFlows(useProjectionSource()).accounts);
  // A card's own bill is not paid with that card.
  const [accountId, setAccountId] = useState(
    billedCard?.account.id === content.accountId ? undefined : content.accountId,
  );
  // Subscriptions and salaries move by themselves on their day; a bill is paid when it is marked.
  const [date, setDate] = useState(content.kind !== 'bill' && day < today ? day : today);
  const [typedAmount, setTypedAmount] = useState<{ text: string; currency: string }>();
  const [isSubmitted, setIsSubmitted] = useState(false);

  const account =
    accounts.find(({ id }) => id === accountId) ??
    accounts.find(({ currency, type }) => currency === content.currency && type === 'checking') ??
    accounts.find(({ currency }) => currency === content.currency) ??
    accounts[0];
  const converter = useCurrencyConverter(account?.currency);
  const { currency } = converter;
  const expectedMinor =
    content.amountMinor && content.currency
      ? converter.convert(content.amountMinor, content.currency)
      : null;
  const expectedText = expectedMinor ? format.formatAmountInput(expectedMinor, currency) : '';
  // A typed amount does not carry over to an account in another currency.
  const amountText = typedAmount?.currency === currency ? typedAmount.text : expectedText;
  const amountMinor = format.parseAmount(amountText, currency) ?? 0;

  return {
    account,
    amountText,
    date,
    isAmountInvalid: isSubmitted && amountMinor <= 0,
    setAccountId,
    setAmountText: (text) => setTypedAmount({ text, currency }),
    setDate,
    validate() {
      setIsSubmitted(true);
      return account && amountMinor > 0 ? { account, amountMinor, date } : undefined;
    },
  };
}
