import type { ColorName } from '../theme/colors';
import type { IconName } from './Icon';

/** One choice of a chip group, segmented control or picker. */
export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  /** Only pickers render the remaining fields. */
  color?: ColorName;
  glyph?: string;
  description?: string;
}

export interface ChoiceProps<Value> {
  /** The name of the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}
