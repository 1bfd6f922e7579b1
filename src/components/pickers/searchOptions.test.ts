import { searchOptions } from './searchOptions';

const COUNTRIES = [
  { value: 'AU', label: 'Austrália' },
  { value: 'US', label: 'Estados Unidos' },
  { value: 'RU', label: 'Rússia' },
  { value: 'UZ', label: 'Usbequistão' },
];

function searchCodes(query: string) {
  return searchOptions(COUNTRIES, query).map(({ value }) => value);
}

test('an equal code comes before a name prefix, and that before other matches', () => {
  expect(searchCodes('us')).toEqual(['US', 'UZ', 'AU', 'RU']);
});

test('case, accents and surrounding spaces are ignored', () => {
  expect(searchCodes(' RUSSIA ')).toEqual(['RU']);
});
