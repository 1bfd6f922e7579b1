import { type Day, fromEpochDay } from '../../../../../src/domain/dates/day';
import { getCurrencyExponent } from '../../../../../src/domain/money/currencies';
import { sumAmounts } from '../../../../../src/domain/money/sumAmounts';
import type {
  ParsedStatement,
  ParsedTransaction,
  UnreadableRow,
} from '../../../../../src/domain/statements/parseResult';
import { findInstalment, joinDescriptionParts } from '../inference/describeRow';
import { convertToEpochDay } from '../inference/resolveDates';
import { StatementParseError } from '../StatementParseError';
import { joinCells, type ParseContext } from '../statementTable';
import { convertToMinorUnits, parseAmountCell } from '../values/amountCell';
import { findCurrencyCode } from '../values/currencyMarks';
import { parseDateCell } from '../values/dateCell';
import { guessDirection } from '../vocabulary/directionTerms';
import { findSummaryLabel } from '../vocabulary/summaryLabels';
import { type OfxFields, type OfxStatement, readOfxStatements } from './readOfxStatements';

const LAYOUT_ID = 'ofx';
const OUTFLOW_TYPE = /^(?:DEBIT|FEE|SRVCHG|CHECK|DIRECTDEBIT|REPEATPMT|POS|CASH)$/i;

/** The day as the bank wrote it; the time and its zone are dropped. */
function parseOfxDay(value = ''): Day | undefined {
  const readings = parseDateCell(/^\d{8}/.exec(value)?.[0] ?? value, true);
  const parts = readings?.ymd;
  return parts?.year === undefined ? undefined : fromEpochDay(convertToEpochDay(parts, parts.year));
}

function parseOfxAmount(value: string | undefined, currency: string): number | undefined {
  const amount = parseAmountCell(value ?? '');
  // OFX has no digit grouping, so a single separator is decimal.
  const decimalSeparator = amount?.numeral.includes('.') ? '.' : ',';
  return (
    amount &&
    convertToMinorUnits(amount, {
      decimalSeparator,
      currencyExponent: getCurrencyExponent(currency),
    })
  );
}

function selectStatements(
  allStatements: OfxStatement[],
  { currency, isLiability }: ParseContext,
): OfxStatement[] {
  const getCurrency = ({ fields }: OfxStatement): string =>
    findCurrencyCode(fields.CURDEF ?? '') ?? currency;
  const withRows = allStatements.filter(({ transactions }) => transactions.length > 0);
  if (!withRows[0]) throw new StatementParseError('no-rows');
  const inCurrency = withRows.filter((statement) => getCurrency(statement) === currency);
  if (inCurrency.length === 0)
    throw new StatementParseError('currency-mismatch', { fileCurrency: getCurrency(withRows[0]) });
  const ofAccountType = inCurrency.filter(({ isCard }) => isCard === isLiability);
  const statements = ofAccountType.length > 0 ? ofAccountType : inCurrency;
  if (new Set(statements.map(({ fields }) => fields.ACCTID)).size > 1)
    throw new StatementParseError('multiple-accounts');
  return statements;
}

/** The direction of a row in a file without minus signs. ATM, XFER and OTHER can have either. */
function getUnsignedDirection(
  { TRNTYPE = '', NAME = '', MEMO = '' }: OfxFields,
  isLiability: boolean,
): number {
  const type = TRNTYPE.toUpperCase();
  if (OUTFLOW_TYPE.test(type)) return -1;
  if (type === 'PAYMENT') return isLiability ? 1 : -1;
  if (!/^(?:ATM|XFER|OTHER)$/.test(type)) return 1;
  const description = `${NAME} ${MEMO}`.replace(/\bATM\b/gi, '');
  return guessDirection(description, isLiability) ?? (type === 'ATM' ? -1 : 1);
}

/** A card's positive balance is a debt printed from the bank's side, unless the rows overpay the card by that much. */
function signLedgerBalance(
  balanceMinor: number,
  transactions: ParsedTransaction[],
  isLiability: boolean,
): number {
  const sumMinor = sumAmounts(transactions.map(({ amountMinor }) => amountMinor));
  return isLiability && balanceMinor > Math.max(0, sumMinor) ? -balanceMinor : balanceMinor;
}

/** OFX signs amounts from the customer's side, but some banks write them unsigned or from their own. */
function createSignCorrection(rows: OfxFields[], isLiability: boolean): (row: OfxFields) => number {
  const isNegative = (row: OfxFields): boolean => row.TRNAMT?.includes('-') ?? false;
  const isOutflow = (row: OfxFields): boolean => OUTFLOW_TYPE.test(row.TRNTYPE ?? '');
  if (!rows.some(isNegative)) return (row) => getUnsignedDirection(row, isLiability);
  const isInverted =
    rows.some(isOutflow) &&
    rows.every((row) =>
      isOutflow(row) ? !isNegative(row) : row.TRNTYPE !== 'CREDIT' || isNegative(row),
    );
  const correction = isInverted && rows.some((row) => row.TRNTYPE === 'CREDIT') ? -1 : 1;
  return () => correction;
}

export function parseOfx(text: string, context: ParseContext): ParsedStatement {
  const statements = selectStatements(readOfxStatements(text), context);
  const rows = statements.flatMap((statement) => statement.transactions);
  const getSignCorrection = createSignCorrection(rows, context.isLiability);
  const { layoutHints } = context;
  const signConvention =
    (layoutHints?.layoutId === LAYOUT_ID && layoutHints.signConvention) || 'positive-is-inflow';
  const transactions: ParsedTransaction[] = [];
  const unreadableRows: UnreadableRow[] = [];

  for (const row of rows) {
    const date = parseOfxDay(row.DTPOSTED) ?? parseOfxDay(row.DTUSER);
    const statedMinor = parseOfxAmount(row.TRNAMT, context.currency);
    const description = joinDescriptionParts([row.NAME ?? '', row.MEMO ?? '']);
    if (statedMinor === 0 || findSummaryLabel(description)?.isExact) continue;
    if (date === undefined || statedMinor === undefined) {
      unreadableRows.push({ text: joinCells([row.DTPOSTED ?? '', description, row.TRNAMT ?? '']) });
      continue;
    }
    const amountMinor =
      statedMinor * getSignCorrection(row) * (signConvention === 'positive-is-inflow' ? 1 : -1);
    const instalment = findInstalment(description, context);
    transactions.push({ date, amountMinor, description, ...(instalment && { instalment }) });
  }
  if (transactions.length === 0) throw new StatementParseError('no-rows');

  const ledgerBalance = statements.at(-1)?.ledgerBalance;
  const closingBalanceMinor = parseOfxAmount(ledgerBalance?.BALAMT, context.currency);
  const closingBalanceDate = parseOfxDay(ledgerBalance?.DTASOF);
  return {
    status: 'parsed',
    transactions,
    unreadableRows,
    pendingRowCount: statements.reduce((sum, { pendingCount }) => sum + pendingCount, 0),
    ...(closingBalanceMinor !== undefined &&
      closingBalanceDate && {
        closingBalanceMinor: signLedgerBalance(
          closingBalanceMinor,
          transactions,
          context.isLiability,
        ),
        closingBalanceDate,
      }),
    balanceCheck: { status: 'unavailable' },
    ...(statements[0]?.fields.CURDEF === context.currency && { fileCurrency: context.currency }),
    layoutId: LAYOUT_ID,
    signConvention,
  };
}
