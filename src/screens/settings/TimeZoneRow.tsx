import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showError } from '../../components/feedback/toast';
import { ValueRow } from '../../components/lists/ValueRow';
import { SearchableOptionList } from '../../components/pickers/SearchableOptionList';
import { Sheet } from '../../components/sheets/Sheet';
import countryByTimeZone from '../../domain/dates/generated/timeZoneCountries.json';
import { isSupportedTimeZone } from '../../domain/dates/timeZone';
import { AppError } from '../../domain/errors/AppError';
import { getCountryFlag } from '../../domain/money/countries';
import { useFormat } from '../../hooks/useFormat';
import { useDataStore } from '../../state/dataStore';

interface TimeZoneRowProps {
  value: string;
  onChange: (timeZone: string) => void;
}

const TIME_ZONE_ENTRIES = Object.entries(countryByTimeZone);

/** Returns `New York` for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

export function TimeZoneRow({ value, onChange }: TimeZoneRowProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const homeCountry = useDataStore((state) => state.user?.homeCountry);
  const [isOpen, setIsOpen] = useState(false);
  const options = useMemo(
    () =>
      TIME_ZONE_ENTRIES.map(([timeZone, country]) => ({
        value: timeZone,
        label: `${getTimeZoneCity(timeZone)}, ${format.getCountryName(country)}`,
        glyph: getCountryFlag(country),
      })),
    [format],
  );
  const homeTimeZones = TIME_ZONE_ENTRIES.filter(([, country]) => country === homeCountry).map(
    ([timeZone]) => timeZone,
  );

  function selectTimeZone(timeZone: string): void {
    if (!isSupportedTimeZone(timeZone))
      return showError(new AppError('settings/unsupported-time-zone'));
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <>
      <ValueRow
        icon="time-outline"
        label={t('settings.timeZone.label')}
        value={getTimeZoneCity(value)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('settings.timeZone.label')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        isScrollable={false}
      >
        <SearchableOptionList
          options={options}
          pinnedValues={[value, ...homeTimeZones]}
          value={value}
          onSelect={selectTimeZone}
        />
      </Sheet>
    </>
  );
}
