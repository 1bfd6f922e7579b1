import { type ReactElement, useState } from 'react';

import { useOccurrence } from '../../hooks/calendar/useOccurrence';
import type { ScreenProps } from '../routes';
import { MarkPaidSheet } from './MarkPaidSheet';
import { MissingItemSheet } from './MissingItemSheet';

export function MarkPaidScreen({ route }: ScreenProps<'MarkPaid'>): ReactElement {
  // The sheet keeps its first content while it closes, although the occurrence is then paid.
  const [occurrence] = useState(useOccurrence(route.params));
  return occurrence ? <MarkPaidSheet occurrence={occurrence} /> : <MissingItemSheet />;
}
