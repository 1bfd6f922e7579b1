import {
  deleteStatementCallable,
  importStatementCallable,
  parseStatementCallable,
  reviewStatementCallable,
  undoImportCallable,
} from '../../../src/domain/statements/statementCallables';
import { createCallable, type Callable } from '../core/createCallable';
import type { CoreServices } from '../core/serverServices';
import { deleteStatement } from './workflow/deleteStatement';
import { importStatement } from './workflow/importStatement';
import { parseStatement } from './workflow/parseStatement';
import { reviewStatement } from './workflow/reviewStatement';
import { StatementStore } from './workflow/storedStatement';
import { undoImport } from './workflow/undoImport';

type StatementFunctionName =
  'parseStatement' | 'reviewStatement' | 'importStatement' | 'undoImport' | 'deleteStatement';

/** A 10 MB file can unzip to 50 MB, so few requests may share one instance's memory. */
const PARSE_OPTIONS = { memory: '2GiB', concurrency: 4 } as const;
const IMPORT_OPTIONS = { memory: '1GiB', concurrency: 8 } as const;

export function createStatementFunctions(
  services: CoreServices,
): Record<StatementFunctionName, Callable> {
  const getStore = (userId: string): StatementStore =>
    new StatementStore(services.firestore, userId);
  return {
    parseStatement: createCallable(
      parseStatementCallable,
      services,
      ({ input, user }) => parseStatement(services, user, input),
      PARSE_OPTIONS,
    ),
    reviewStatement: createCallable(
      reviewStatementCallable,
      services,
      ({ input, user }) => reviewStatement(getStore(user.id), input),
      IMPORT_OPTIONS,
    ),
    importStatement: createCallable(
      importStatementCallable,
      services,
      ({ input, user }) => importStatement(services, user, input),
      IMPORT_OPTIONS,
    ),
    undoImport: createCallable(
      undoImportCallable,
      services,
      async ({ input, user }) => {
        await undoImport(getStore(user.id), input.statementId, services.getNowMs());
        return null;
      },
      IMPORT_OPTIONS,
    ),
    deleteStatement: createCallable(deleteStatementCallable, services, async ({ input, user }) => {
      await deleteStatement(getStore(user.id), input.statementId);
      return null;
    }),
  };
}
