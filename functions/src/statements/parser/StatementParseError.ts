import type {
  FailedStatement,
  ParseErrorCode,
} from '../../../../src/domain/statements/parseResult';

/** Ends parsing with a `FailedStatement`, which `parseStatementFile` returns. */
export class StatementParseError extends Error {
  readonly failure: FailedStatement;

  constructor(
    errorCode: ParseErrorCode,
    details: Pick<FailedStatement, 'fileCurrency' | 'question'> = {},
  ) {
    super(`Statement parsing failed with errorCode ${errorCode}`);
    this.failure = { status: 'failed', errorCode, ...details };
  }
}
