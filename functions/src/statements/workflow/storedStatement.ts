import type {
  CollectionReference,
  DocumentReference,
  Firestore,
  Transaction,
} from 'firebase-admin/firestore';

import type { Account, RecordedBalance } from '../../../../src/domain/accounts/account';
import { AppError } from '../../../../src/domain/errors/AppError';
import type { LayoutHints, ParsedStatement } from '../../../../src/domain/statements/parseResult';
import type { Statement } from '../../../../src/domain/statements/statement';
import type { Transaction as LedgerTransaction } from '../../../../src/domain/transactions/transaction';
import { getUserCollection, readDocument, readDocuments } from '../../core/userDocuments';

export type ParseSummary = Omit<ParsedStatement, 'status' | 'transactions' | 'unreadableRows'>;

/** A statement with the fields that only the server reads. */
export interface StoredStatement extends Statement {
  fileHash: string;
  summary?: ParseSummary;
  /** The user's answers about the layout. They apply to later files while this one is imported. */
  layoutHints?: LayoutHints;
  /** Whether the import reversed the parsed signs. */
  isFlipped?: boolean;
  /** What the import did to the account's balance, for undoing it. */
  balanceChange?: { previous?: RecordedBalance; next: RecordedBalance };
}

/** Whether some of the statement's rows may be in the account. */
export function hasImportedRows({ status }: Statement): boolean {
  return status === 'importing' || status === 'imported' || status === 'undoing';
}

/** Reads one user's statements and their accounts, inside `transaction` when one is given. */
export class StatementStore {
  private readonly statements: CollectionReference;

  constructor(
    readonly firestore: Firestore,
    readonly userId: string,
  ) {
    this.statements = getUserCollection(firestore, userId, 'statements');
  }

  getStatementReference(statementId: string): DocumentReference {
    return this.statements.doc(statementId);
  }

  getAccountReference(accountId: string): DocumentReference {
    return getUserCollection(this.firestore, this.userId, 'accounts').doc(accountId);
  }

  getTransactionReference(transactionId: string): DocumentReference {
    return getUserCollection(this.firestore, this.userId, 'transactions').doc(transactionId);
  }

  /** The transactions among `transactionIds` that exist, by id. */
  async findTransactions(
    transactionIds: readonly string[],
    transaction: Transaction,
  ): Promise<Map<string, LedgerTransaction>> {
    const references = transactionIds.map((id) => this.getTransactionReference(id));
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    const found = snapshots.flatMap((snapshot) => readDocument<LedgerTransaction>(snapshot) ?? []);
    return new Map(found.map((document) => [document.id, document]));
  }

  async findStatement(
    statementId: string,
    transaction?: Transaction,
  ): Promise<StoredStatement | undefined> {
    const reference = this.getStatementReference(statementId);
    return readDocument(await (transaction ? transaction.get(reference) : reference.get()));
  }

  async getStatement(statementId: string, transaction?: Transaction): Promise<StoredStatement> {
    const statement = await this.findStatement(statementId, transaction);
    if (!statement) throw new AppError('common/not-found');
    return statement;
  }

  /** Throws unless the account exists and takes statements. */
  async getWritableAccount(accountId: string, transaction?: Transaction): Promise<Account> {
    const reference = this.getAccountReference(accountId);
    const account = readDocument<Account>(
      await (transaction ? transaction.get(reference) : reference.get()),
    );
    if (!account) throw new AppError('common/not-found');
    if (account.isArchived || account.source === 'live')
      throw new AppError('statements/account-unavailable');
    return account;
  }

  /** Oldest first. */
  async listAccountStatements(
    accountId: string,
    transaction?: Transaction,
  ): Promise<StoredStatement[]> {
    const query = this.statements.where('accountId', '==', accountId);
    const statements = readDocuments<StoredStatement>(
      await (transaction ? transaction.get(query) : query.get()),
    );
    return statements.sort((first, second) => first.uploadedAtMs - second.uploadedAtMs);
  }
}
