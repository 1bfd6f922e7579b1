/** In points, 72 to the inch. */
export interface PaperFormat {
  width: number;
  height: number;
  margin: number;
}

const A4: PaperFormat = { width: 595, height: 842, margin: 50 };
const US_LETTER: PaperFormat = { width: 612, height: 792, margin: 50 };
const US_LETTER_COUNTRIES = [
  'US',
  'CA',
  'MX',
  'CL',
  'CO',
  'CR',
  'GT',
  'PA',
  'PH',
  'PR',
  'SV',
  'VE',
];

export function getPaperFormat(country: string): PaperFormat {
  return US_LETTER_COUNTRIES.includes(country) ? US_LETTER : A4;
}
