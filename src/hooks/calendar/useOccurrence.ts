import { useMemo } from 'react';

import {
  findOccurrence,
  type Occurrence,
  type OccurrenceRef,
} from '../../domain/calendar/occurrences';
import { useDeviceStore } from '../../state/deviceStore';
import { useCalendarItems } from './useCalendarItems';

/** Returns undefined without a complete reference, and when the occurrence does not exist. */
export function useOccurrence({
  itemId,
  originalDay,
}: Partial<OccurrenceRef>): Occurrence | undefined {
  const items = useCalendarItems();
  const timeZone = useDeviceStore((state) => state.timeZone);
  return useMemo(
    () =>
      itemId && originalDay ? findOccurrence(items, { itemId, originalDay }, timeZone) : undefined,
    [items, itemId, originalDay, timeZone],
  );
}
