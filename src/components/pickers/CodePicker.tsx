import type { ReactElement } from 'react';

import {
  addRecentCode,
  type RecentCodeList,
  useDisplayPreferencesStore,
} from '../../state/displayPreferencesStore';
import type { ChoiceProps } from '../option';
import { Sheet, type SheetVisibilityProps } from '../sheets/Sheet';
import { SearchableOptionList } from './SearchableOptionList';

export interface CodeChoiceProps {
  value: string | undefined;
  onChange: (code: string) => void;
  /** The selectable codes. Defaults to all. */
  codes?: readonly string[];
}

interface CodePickerProps extends ChoiceProps<string>, SheetVisibilityProps {
  recentList: RecentCodeList;
  /** The user's own currency or country, listed after the recent ones. */
  homeCode: string | undefined;
}

/** The searchable sheet behind `CurrencyPicker` and `CountryPicker`. */
export function CodePicker({
  label,
  options,
  value,
  onChange,
  recentList,
  homeCode,
  isOpen,
  onClose,
}: CodePickerProps): ReactElement {
  const recentCodes = useDisplayPreferencesStore((state) => state[recentList]);

  function selectCode(code: string): void {
    addRecentCode(recentList, code);
    onClose();
    onChange(code);
  }

  return (
    <Sheet title={label} isOpen={isOpen} onClose={onClose} isScrollable={false}>
      <SearchableOptionList
        options={options}
        pinnedValues={[value, ...recentCodes, homeCode]}
        value={value}
        onSelect={selectCode}
      />
    </Sheet>
  );
}
