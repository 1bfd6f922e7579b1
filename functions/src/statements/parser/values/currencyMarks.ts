import { isCurrencyCode } from '../../../../../src/domain/money/currencies';

/** Symbols and names that denote exactly one currency; "$", "¥" and "kr" denote several. */
const CODES_BY_MARK: Record<string, string> = {
  '€': 'EUR',
  EURO: 'EUR',
  EUROS: 'EUR',
  '£': 'GBP',
  R$: 'BRL',
  US$: 'USD',
  U$S: 'USD',
  DOLARES: 'USD',
  DÓLARES: 'USD',
  SOLES: 'PEN',
  '₹': 'INR',
  '₩': 'KRW',
  '₺': 'TRY',
  '₪': 'ILS',
  ZŁ: 'PLN',
  KČ: 'CZK',
  円: 'JPY',
  RMB: 'CNY',
  人民币: 'CNY',
  人民币元: 'CNY',
  美元: 'USD',
};

const SHARED_MARK =
  /^(?:[A-Z]{0,3}\p{Sc}[A-Z]{0,3}|KR|KRONOR|S?FR|FT|RS|RP|RM|R|TL|LEI|S\/|KSH|РУБ|Р|ГРН|ЛВ|元|원|บาท|Đ)$/u;

/** The ISO 4217 code that `mark` denotes, when it denotes exactly one. */
export function findCurrencyCode(mark: string): string | undefined {
  const upperCaseMark = mark.toUpperCase();
  return isCurrencyCode(upperCaseMark) ? upperCaseMark : CODES_BY_MARK[upperCaseMark];
}

export function isCurrencyMark(mark: string): boolean {
  return findCurrencyCode(mark) !== undefined || SHARED_MARK.test(mark.toUpperCase());
}

/** The currency of a header such as "Amount (EUR)". */
export function findHeaderCurrency(header: string): string | undefined {
  // A lower-case word of three letters is prose ("all", "try"), not a code.
  const marks = header
    .split(/[\s()[\]/_,:-]+/)
    .filter((mark) => mark.length !== 3 || mark === mark.toUpperCase());
  return marks.map((mark) => findCurrencyCode(mark.replace(/^([A-Z]{3})\$$/, '$1'))).find(Boolean);
}
