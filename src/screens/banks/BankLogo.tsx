import type { ReactElement } from 'react';

import { IconCircle } from '../../components/IconCircle';
import type { ColorName } from '../../theme/colors';

/** No red or orange, which would read as a status. */
const COLORS: ColorName[] = ['blue', 'teal', 'violet'];

/** A bank keeps one colour, derived from its name. */
export function BankLogo({ name, size }: { name: string; size?: number }): ReactElement {
  const codePointSum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <IconCircle icon="business-outline" color={COLORS[codePointSum % COLORS.length]} size={size} />
  );
}
