import type { ReactElement } from 'react';

import type { Day } from '../../domain/dates/day';
import { useShortfalls } from '../../hooks/projection/useShortfalls';
import { ShortfallBanner } from './ShortfallBanner';

export function DayShortfalls({ day }: { day: Day }): ReactElement {
  const shortfalls = useShortfalls(day);
  return (
    <>
      {shortfalls.map((shortfall) => (
        <ShortfallBanner key={shortfall.account.id} shortfall={shortfall} />
      ))}
    </>
  );
}
