import type { Account } from '../../src/domain/accounts/account';
import type { Day } from '../../src/domain/dates/day';
import type { PlanId } from '../../src/domain/plans/planLimits';

type SampleAccount = Pick<
  Account,
  'id' | 'name' | 'institution' | 'country' | 'currency' | 'type' | 'cardLast4'
> & { balanceMinor: number };

// One fewer than the Free limit, so that the Free login can add an account and then meet the limit.
// prettier-ignore
const FREE_ACCOUNTS: SampleAccount[] = [
  { id: 'us-checking', name: 'Everyday checking', institution: 'Chase', country: 'US', currency: 'USD', type: 'checking', balanceMinor: 6_284_17 },
  { id: 'us-card', name: 'Travel card', institution: 'Capital One', country: 'US', currency: 'USD', type: 'card', cardLast4: '4417', balanceMinor: -1_126_42 },
  { id: 'br-checking', name: 'Conta corrente', institution: 'Nubank', country: 'BR', currency: 'BRL', type: 'checking', balanceMinor: 18_430_55 },
  { id: 'pt-checking', name: 'Conta à ordem', institution: 'Millennium', country: 'PT', currency: 'EUR', type: 'checking', balanceMinor: 4_912_30 },
];

// prettier-ignore
const PAID_PLAN_ACCOUNTS: SampleAccount[] = [
  { id: 'us-savings', name: 'Savings', institution: 'Ally', country: 'US', currency: 'USD', type: 'savings', balanceMinor: 14_850_00 },
  { id: 'us-investment', name: 'Brokerage', institution: 'Fidelity', country: 'US', currency: 'USD', type: 'investment', balanceMinor: 21_736_90 },
  { id: 'br-card', name: 'Cartão', institution: 'Nubank', country: 'BR', currency: 'BRL', type: 'card', cardLast4: '8802', balanceMinor: -312_80 },
];

export function createSampleAccounts(
  plan: PlanId,
  today: Day,
  nowMs: number,
  createdAtMs: number,
): Account[] {
  const samples = plan === 'free' ? FREE_ACCOUNTS : [...FREE_ACCOUNTS, ...PAID_PLAN_ACCOUNTS];
  return samples.map(({ balanceMinor, ...fields }, index) => ({
    ...fields,
    source: 'manual',
    isBusiness: false,
    isArchived: false,
    balance: { amountMinor: balanceMinor, date: today, recordedAtMs: nowMs },
    createdAtMs: createdAtMs + index,
  }));
}
