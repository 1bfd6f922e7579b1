import type { z } from 'zod';

import { accountSchema } from '../accounts/account';
import { alertSchema } from '../alerts/alert';
import { chatMessageSchema } from '../assistant/chatMessage';
import { bankConnectionSchema } from '../banks/bankConnection';
import { budgetSchema } from '../budgets/budget';
import { businessProfileSchema } from '../business/businessProfile';
import { invoiceSchema } from '../business/invoice';
import { calendarItemSchema } from '../calendar/calendarItem';
import { categoryRuleSchema } from '../categories/categoryRule';
import { dismissalSchema } from '../dismissals/dismissal';
import { goalSchema } from '../goals/goal';
import { statementSchema } from '../statements/statement';
import { transactionSchema } from '../transactions/transaction';
import { usageCounterSchema } from '../usage/usageCounter';
import { userSchema } from '../users/user';

/**
 * Every collection that the app stores and syncs. Each is a subcollection of `users/{userId}`,
 * except `users`, which holds only that document.
 */
export const COLLECTION_SCHEMAS = {
  users: userSchema,
  accounts: accountSchema,
  transactions: transactionSchema,
  statements: statementSchema,
  dismissals: dismissalSchema,
  usageCounters: usageCounterSchema,
  categoryRules: categoryRuleSchema,
  calendarItems: calendarItemSchema,
  bankConnections: bankConnectionSchema,
  alerts: alertSchema,
  chatMessages: chatMessageSchema,
  budgets: budgetSchema,
  goals: goalSchema,
  businessProfiles: businessProfileSchema,
  invoices: invoiceSchema,
};

export type CollectionName = keyof typeof COLLECTION_SCHEMAS;
export type DocumentOf<Name extends CollectionName> = z.infer<(typeof COLLECTION_SCHEMAS)[Name]>;

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS) as CollectionName[];

/** A document of any collection, as the generic sync code sees it. */
export interface StoredDocument {
  id: string;
  [field: string]: unknown;
}
