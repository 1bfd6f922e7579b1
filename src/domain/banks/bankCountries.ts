import { PLAN_LIMITS, type PlanId } from '../plans/planLimits';

export const BANK_COUNTRIES = ['US', 'BR'] as const;
export type BankCountry = (typeof BANK_COUNTRIES)[number];

/** The zone in which a bank's "today" is read: the easternmost one of its main territory. */
export const BANK_TIME_ZONES: Record<BankCountry, string> = {
  US: 'America/New_York',
  BR: 'America/Sao_Paulo',
};

export function isBankCountry(country: string): country is BankCountry {
  return BANK_COUNTRIES.some((bankCountry) => bankCountry === country);
}

/** Whether "Connect bank" is offered for an account in `country`. */
export function canConnectBank(plan: PlanId, country: string): boolean {
  return isBankCountry(country) && PLAN_LIMITS[plan].connections > 0;
}
