import { getCountryCurrency } from '../../../../../src/domain/money/countries';
import type {
  ParsedStatement,
  ParseResult,
} from '../../../../../src/domain/statements/parseResult';
import { type ParseStatementInput, parseStatementFile } from '../../parseStatementFile';

export type FixtureOptions = Partial<
  ParseStatementInput['account'] & Omit<ParseStatementInput, 'account' | 'bytes'>
>;

/** Parses `content` for a checking account in the country's currency, on 2027-01-11. */
export function parseFixture(
  content: string | Uint8Array,
  options: FixtureOptions = {},
): Promise<ParseResult> {
  const {
    country = 'US',
    currency = getCountryCurrency(country),
    type = 'checking',
    ...input
  } = options;
  const bytes = typeof content === 'string' ? Buffer.from(content) : content;
  return parseStatementFile({
    fileName: 'statement',
    today: '2027-01-11',
    ...input,
    bytes,
    account: { country, currency, type },
  });
}

export async function requireParsed(
  content: string | Uint8Array,
  options?: FixtureOptions,
): Promise<ParsedStatement> {
  const result = await parseFixture(content, options);
  if (result.status === 'failed') {
    throw new Error(
      `Expected status parsed; received errorCode ${result.errorCode} with doubts [${result.question?.doubts.join() ?? ''}]`,
    );
  }
  return result;
}

/** Each transaction as "date amountMinor description". */
export function formatRows({ transactions }: ParsedStatement): string[] {
  return transactions.map(({ date, amountMinor, description }) =>
    `${date} ${amountMinor} ${description}`.trim(),
  );
}

export async function parseRows(
  content: string | Uint8Array,
  options?: FixtureOptions,
): Promise<string[]> {
  return formatRows(await requireParsed(content, options));
}
