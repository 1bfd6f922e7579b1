import { useTranslation } from 'react-i18next';

import { getLocalDay } from '../../domain/dates/timeZone';
import { getLapseTimeMs, getSubscriptionStatus } from '../../domain/plans/subscription';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';
import { useDeviceStore } from '../../state/deviceStore';

/** Says when the user's plan renews or ends. Undefined for a plan without a renewal date. */
export function useSubscriptionText(): string | undefined {
  const { t } = useTranslation();
  const format = useFormat();
  const user = useDataStore((state) => state.user);
  const timeZone = useDeviceStore((state) => state.timeZone);
  const status = useDeviceStore((state) =>
    user ? getSubscriptionStatus(user, state.nowMs) : 'none',
  );
  const instantMs = user && (status === 'past-due' ? getLapseTimeMs(user) : user.planRenewsAtMs);
  if (status === 'none' || !instantMs) return undefined;

  const day = format.formatDay(getLocalDay(instantMs, timeZone), 'withYear');
  return t(`plans.status.${status}`, { day });
}
