import type { Budget, BudgetFields } from '../../domain/budgets/budget';
import {
  createDocument,
  deleteDocument,
  diffFields,
  patchDocument,
} from '../../domain/sync/writes';
import { i18n } from '../../i18n/i18n';
import { commitUndoableWrites, commitWrites, type UndoableChange } from '../dataActions';
import { getServices } from '../serviceRegistry';

function getLabel({ category }: BudgetFields): string {
  return i18n.t('budgets.name', { category: i18n.t(`categories.names.${category}`) });
}

export function createBudget(fields: BudgetFields): Promise<void> {
  const budget = { ...fields, id: fields.category, createdAtMs: getServices().clock.getNowMs() };
  return commitWrites(getLabel(fields), [createDocument('budgets', budget)]);
}

export function updateBudget(budget: Budget, fields: BudgetFields): Promise<void> {
  const patch = diffFields(budget, { ...budget, ...fields });
  // The limit and its currency are written together, so that concurrent edits never mix them.
  if ('monthlyLimitMinor' in patch || 'currency' in patch) {
    patch.monthlyLimitMinor = fields.monthlyLimitMinor;
    patch.currency = fields.currency;
  }
  return commitWrites(getLabel(fields), [patchDocument('budgets', budget.id, patch)]);
}

export function deleteBudget(budget: Budget): Promise<UndoableChange> {
  return commitUndoableWrites(getLabel(budget), [deleteDocument('budgets', budget.id)]);
}
