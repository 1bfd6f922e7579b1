import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/lists/ListGroup';
import { SwitchRow } from '../../components/lists/SwitchRow';
import { CountryRow } from '../../components/pickers/CountryRow';
import { CurrencyRow } from '../../components/pickers/CurrencyRow';
import { LanguageRow } from '../../components/pickers/LanguageRow';
import { SelectRow } from '../../components/pickers/SelectRow';
import { DISPLAY_CURRENCY_CODES } from '../../domain/money/currencies';
import type { User } from '../../domain/users/user';
import { useFormat } from '../../hooks/useFormat';
import { getFirstDayOfWeek } from '../../i18n/getFirstDayOfWeek';
import { useDeviceStore } from '../../state/deviceStore';
import { getServices } from '../../state/serviceRegistry';
import { savePreferences } from './savePreferences';
import { getTimeZoneCity, TimeZoneRow } from './TimeZoneRow';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0];

export function RegionSettings({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const timeZone = useDeviceStore((state) => state.timeZone);

  /** The country's own first day is stored as absent, so that it follows a change of country. */
  function saveFirstDayOfWeek(weekday: number): void {
    savePreferences({
      firstDayOfWeek: weekday === getFirstDayOfWeek(user.homeCountry) ? null : weekday,
    });
  }

  function saveIsTimeZoneAutomatic(isAutomatic: boolean): void {
    savePreferences({
      isTimeZoneFixed: !isAutomatic,
      timeZone: isAutomatic ? getServices().locale.getTimeZone() : timeZone,
    });
  }

  return (
    <ListGroup title={t('settings.groups.region')}>
      <LanguageRow value={user.language} onChange={(language) => savePreferences({ language })} />
      <CountryRow
        label={t('auth.onboarding.homeCountry')}
        value={user.homeCountry}
        onChange={(homeCountry) => savePreferences({ homeCountry })}
      />
      <CurrencyRow
        label={t('auth.onboarding.displayCurrency')}
        codes={DISPLAY_CURRENCY_CODES}
        value={user.displayCurrency}
        onChange={(displayCurrency) => savePreferences({ displayCurrency })}
      />
      <SelectRow
        icon="calendar-outline"
        label={t('settings.firstDayOfWeek')}
        options={WEEKDAYS.map((value) => ({
          value,
          label: format.capitalize(format.formatWeekday(value, 'long')),
        }))}
        value={format.firstDayOfWeek}
        onChange={saveFirstDayOfWeek}
      />
      <SwitchRow
        icon="navigate-outline"
        label={t('settings.timeZone.automatic')}
        description={user.isTimeZoneFixed ? undefined : getTimeZoneCity(timeZone)}
        value={!user.isTimeZoneFixed}
        onChange={saveIsTimeZoneAutomatic}
      />
      {user.isTimeZoneFixed && (
        <TimeZoneRow
          value={user.timeZone}
          onChange={(value) => savePreferences({ timeZone: value })}
        />
      )}
    </ListGroup>
  );
}
