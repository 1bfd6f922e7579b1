// From the CLDR `weekData` table. Every other country starts on Monday.
const SUNDAY_COUNTRIES =
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN IS JM JP KE KH KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM US VE VI WS YE ZA ZW'.split(
    ' ',
  );
const SATURDAY_COUNTRIES = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');

/** Returns 0 for Sunday through 6 for Saturday. */
export function getFirstDayOfWeek(country = ''): number {
  if (SUNDAY_COUNTRIES.includes(country)) return 0;
  if (SATURDAY_COUNTRIES.includes(country)) return 6;
  return country === 'MV' ? 5 : 1;
}
