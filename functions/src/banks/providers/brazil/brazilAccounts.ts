import { z } from 'zod';

import type { ProviderAccount } from '../bankProvider';
import { getLast4 } from '../getLast4';
import { BRAZIL_CURRENCY, brazilAmountSchema } from './brazilAmount';

const accountTypeSchema = z.enum([
  'CONTA_DEPOSITO_A_VISTA',
  'CONTA_POUPANCA',
  'CONTA_PAGAMENTO_PRE_PAGA',
]);

/** The API names no deposit account; these are the product names that Brazilian banks use. */
const NAME_BY_ACCOUNT_TYPE: Record<z.infer<typeof accountTypeSchema>, string> = {
  CONTA_DEPOSITO_A_VISTA: 'Conta corrente',
  CONTA_POUPANCA: 'Poupança',
  CONTA_PAGAMENTO_PRE_PAGA: 'Conta de pagamento',
};

export const depositAccountSchema = z
  .object({ accountId: z.string().min(1), type: accountTypeSchema, number: z.string().nullish() })
  .transform((account): ProviderAccount => ({
    id: account.accountId,
    name: NAME_BY_ACCOUNT_TYPE[account.type],
    type: account.type === 'CONTA_POUPANCA' ? 'savings' : 'checking',
    currency: BRAZIL_CURRENCY,
    last4: getLast4(account.number),
  }));

export const cardAccountSchema = z
  .object({ creditCardAccountId: z.string().min(1), name: z.string(), brandName: z.string() })
  .transform((card): ProviderAccount => ({
    id: card.creditCardAccountId,
    name: card.name || card.brandName,
    type: 'card',
    currency: BRAZIL_CURRENCY,
  }));

/**
 * `automaticallyInvestedAmount` already includes `availableAmount`, so the two are never added.
 * It is 0 on an account without automatic investment.
 */
export const depositBalanceSchema = z
  .object({
    data: z.object({
      availableAmount: brazilAmountSchema,
      automaticallyInvestedAmount: brazilAmountSchema,
    }),
  })
  .transform(({ data }) =>
    data.automaticallyInvestedAmount === 0
      ? data.availableAmount
      : Math.max(data.availableAmount, data.automaticallyInvestedAmount),
  );

/** Cards have no balance endpoint: the debt is the used part of the total credit limit. */
export const cardBalanceSchema = z
  .object({
    data: z.array(
      z.object({
        creditLineLimitType: z.string(),
        consolidationType: z.string(),
        usedAmount: brazilAmountSchema,
      }),
    ),
  })
  .transform(({ data }) => {
    const limits = data.filter((limit) => limit.creditLineLimitType === 'LIMITE_CREDITO_TOTAL');
    const consolidated = limits.find((limit) => limit.consolidationType === 'CONSOLIDADO');
    const countedLimits = consolidated ? [consolidated] : limits;
    if (countedLimits.length === 0) return undefined;
    return countedLimits.reduce((balanceMinor, limit) => balanceMinor - limit.usedAmount, 0);
  });
