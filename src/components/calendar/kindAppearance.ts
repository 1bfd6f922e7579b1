import type { ItemKind } from '../../domain/calendar/calendarItem';
import type { ColorName } from '../../theme/colors';
import type { IconName } from '../Icon';

export const KIND_APPEARANCE: Record<ItemKind, { icon: IconName; color: ColorName }> = {
  bill: { icon: 'receipt-outline', color: 'orange' },
  subscription: { icon: 'repeat', color: 'violet' },
  payday: { icon: 'trending-up', color: 'positive' },
  appointment: { icon: 'time-outline', color: 'blue' },
  reminder: { icon: 'notifications-outline', color: 'teal' },
};
