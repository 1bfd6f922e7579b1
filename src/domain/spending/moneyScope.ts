export const MONEY_SCOPES = ['personal', 'business', 'all'] as const;
export type MoneyScope = (typeof MONEY_SCOPES)[number];

interface BusinessFlag {
  isBusiness?: boolean;
}

/** Whether money belongs to `scope`. The `isBusiness` of `entry` overrides that of `account`. */
export function isInScope(
  scope: MoneyScope,
  account: BusinessFlag | undefined,
  entry?: BusinessFlag,
): boolean {
  const isBusiness = entry?.isBusiness ?? account?.isBusiness ?? false;
  return scope === 'all' || isBusiness === (scope === 'business');
}
