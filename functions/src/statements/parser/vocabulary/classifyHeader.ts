import { findHeaderCurrency } from '../values/currencyMarks';
import * as terms from './headerTerms';
import { foldLabel } from './terms';

export type DateRole = 'transaction' | 'booking' | 'value' | 'unrelated';
export type MoneyRole = 'amount' | 'debit' | 'credit' | 'payment' | 'balance' | 'fee' | 'ignored';
export type TextRole =
  | 'payee'
  | 'description'
  | 'type'
  | 'direction'
  | 'status'
  | 'unbooked-flag'
  | 'currency'
  | 'card'
  | 'instalment'
  | 'ignored';

/** What a header means for each kind of value: "Valuta" heads dates in Italy and currencies in Sweden. */
export interface HeaderRoles {
  date?: DateRole;
  money?: MoneyRole;
  text?: TextRole;
  isBilled: boolean;
}

function getDateRole(label: string): DateRole | undefined {
  if (!terms.DATE_HEADER.test(label)) return undefined;
  if (terms.UNRELATED_DATE_HEADER.test(label)) return 'unrelated';
  if (terms.VALUE_DATE_HEADER.test(label)) return 'value';
  return terms.TRANSACTION_DATE_HEADER.test(label) ? 'transaction' : 'booking';
}

/** The "in" of "Amount in EUR" is a preposition. */
function removePreposition(label: string): string {
  return label.replace(/^amount in (?=(?:[a-z]{3}|.* (?:currency|ccy))$)/, 'amount ');
}

function getMoneyRole(label: string): MoneyRole | undefined {
  if (terms.OTHER_NUMBER_HEADER.test(label) || terms.FOREIGN_HEADER.test(label)) return 'ignored';
  if (terms.BALANCE_HEADER.test(label)) return 'balance';
  const isAmount = terms.AMOUNT_HEADER.test(label);
  if (terms.DATE_HEADER.test(label) || (!isAmount && terms.IDENTIFIER_HEADER.test(label)))
    return 'ignored';
  const isDebit = terms.DEBIT_HEADER.test(label);
  const isCredit = terms.CREDIT_HEADER.test(removePreposition(label));
  if (isDebit && isCredit) return 'amount';
  if (isDebit) return 'debit';
  if (isCredit) return 'credit';
  if (terms.FEE_HEADER.test(label) && !terms.FEE_INCLUDED_HEADER.test(label)) return 'fee';
  if (terms.PAYMENT_HEADER.test(label) && !terms.TYPE_HEADER.test(label)) return 'payment';
  return isAmount ? 'amount' : undefined;
}

function getTextRole(label: string): TextRole | undefined {
  const hasBothDirections = terms.DEBIT_HEADER.test(label) && terms.CREDIT_HEADER.test(label);
  if (hasBothDirections || terms.DIRECTION_HEADER.test(label)) return 'direction';
  if (terms.CARD_HEADER.test(label)) return 'card';
  if (terms.INSTALMENT_HEADER.test(label) && !terms.AMOUNT_HEADER.test(label)) return 'instalment';
  if (terms.CURRENCY_HEADER.test(label))
    return terms.FOREIGN_HEADER.test(label) ? 'ignored' : 'currency';
  if (terms.DESCRIPTION_HEADER.test(label)) return 'description';
  if (terms.PAYEE_ACCOUNT_NAME_HEADER.test(label)) return 'payee';
  if (terms.UNBOOKED_FLAG_HEADER.test(label)) return 'unbooked-flag';
  if (terms.STATUS_HEADER.test(label)) return 'status';
  // A reference can be an identifier or the payee's name; its cells decide.
  if (terms.REFERENCE_HEADER.test(label)) return undefined;
  if (terms.IDENTIFIER_HEADER.test(label) || terms.OTHER_TEXT_HEADER.test(label)) return 'ignored';
  if (terms.PAYEE_HEADER.test(label)) return 'payee';
  return terms.TYPE_HEADER.test(label) ? 'type' : undefined;
}

/** A header such as "CAD$" or "EUR" names an amount column by its currency alone. */
function isCurrencyHeader(header: string): boolean {
  return header.length <= 'EUROS'.length && findHeaderCurrency(header) !== undefined;
}

const MAX_HEADER_LENGTH = 70;

export function classifyHeader(header: string): HeaderRoles {
  if (header.length > MAX_HEADER_LENGTH) return { isBilled: false };
  const label = foldLabel(header);
  return {
    date: getDateRole(label),
    money: getMoneyRole(label) ?? (isCurrencyHeader(header) ? 'amount' : undefined),
    text: getTextRole(label),
    isBilled: terms.BILLED_HEADER.test(label),
  };
}

export function isRowDateHeader({ date }: HeaderRoles): boolean {
  return date !== undefined && date !== 'unrelated';
}

export function isAmountHeader({ money }: HeaderRoles): boolean {
  return money === 'amount' || money === 'debit' || money === 'credit' || money === 'payment';
}
