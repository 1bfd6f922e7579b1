import de from './generated/regionNames.de.json';
import en from './generated/regionNames.en.json';
import es from './generated/regionNames.es.json';
import fr from './generated/regionNames.fr.json';
import it from './generated/regionNames.it.json';
import ja from './generated/regionNames.ja.json';
import pt from './generated/regionNames.pt.json';
import zh from './generated/regionNames.zh.json';

interface RegionNames {
  currencies: Record<string, string>;
  countries: Record<string, string>;
}

const NAMES_BY_LANGUAGE: Record<string, RegionNames> = { de, en, es, fr, it, ja, pt, zh };

/** Returns the name of the currency `code` in `language`, or `code` when it has none. */
export function getCurrencyName(code: string, language: string): string {
  return NAMES_BY_LANGUAGE[language]?.currencies[code] ?? code;
}

/** Returns the name of the country `code` in `language`, or `code` when it has none. */
export function getCountryName(code: string, language: string): string {
  return NAMES_BY_LANGUAGE[language]?.countries[code] ?? code;
}
