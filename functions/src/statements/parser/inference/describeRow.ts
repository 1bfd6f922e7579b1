import { isCurrencyCode } from '../../../../../src/domain/money/currencies';
import type { ParsedTransaction } from '../../../../../src/domain/statements/parseResult';
import { MAX_TITLE_LENGTH } from '../../../../../src/domain/validation/fields';
import type { ParseContext } from '../statementTable';
import { isPlaceholder } from '../values/amountCell';
import { INSTALMENT_NUMBER_HEADER } from '../vocabulary/headerTerms';
import type { Layout } from './inferLayout';
import type { Column } from './profileColumns';

type Instalment = ParsedTransaction['instalment'];

/** A number, an IBAN, an identifier or a short code. */
const NON_DESCRIPTIVE_CELL =
  /^(?:\P{L}*|[A-Z]{2}\d\d[\dA-Z ]{11,}|(?=(?:\D*\d){5})[\w-]+|[A-Za-z]{1,2})$/u;
const LABELLED_INSTALMENT =
  /\b(?:parcela|parc|cuota|instal?lment|rata|mensualidad)\.? ?(\d{1,2}) ?(?:\/|de|of|di) ?(\d{1,2})\b/i;
const BARE_INSTALMENT = /(?:^|[^\d/])(\d{1,2}) ?(?:\/|de) ?(\d{1,2})\)?(?:$| \D)/;
const CARD_IN_DESCRIPTION = /\b(?:card|carte|karte) [x*]*(\d{4})$/i;

/** Joins the parts, leaving out each one that another part contains. */
export function joinDescriptionParts(parts: string[]): string {
  if (parts.length === 1 && (parts[0]?.length ?? 0) <= MAX_TITLE_LENGTH) return parts.join('');
  const lowerCaseParts = parts.map((part) => part.toLowerCase());
  const isRedundant = (part: string, index: number): boolean =>
    lowerCaseParts.some((other, otherIndex) =>
      other === part ? otherIndex < index : other.includes(part),
    );
  const keptParts = parts.filter(
    (part, index) => part !== '' && !isRedundant(part.toLowerCase(), index),
  );
  // The cut must not leave half of a surrogate pair.
  return keptParts
    .join(' ')
    .slice(0, MAX_TITLE_LENGTH)
    .replace(/\p{Cs}$/u, '')
    .trim();
}

function listDescriptiveCells(cells: string[], columns: Column[]): string[] {
  return columns.flatMap(({ index, roles }) => {
    const cell = cells[index] ?? '';
    const isFiltered =
      columns.length > 1 &&
      roles.text === undefined &&
      (NON_DESCRIPTIVE_CELL.test(cell) || isCurrencyCode(cell));
    return isPlaceholder(cell) || isFiltered || /^(?:debit|credit)$/i.test(cell) ? [] : cell;
  });
}

export function readDescription(
  cells: string[],
  { descriptionColumns, typeColumns }: Layout,
): string {
  const parts = listDescriptiveCells(cells, descriptionColumns);
  if (parts.length > 0) return joinDescriptionParts(parts);
  const fallbackCells = [...typeColumns, ...descriptionColumns].map(
    ({ index }) => cells[index] ?? '',
  );
  return joinDescriptionParts(fallbackCells.filter((cell) => !isPlaceholder(cell)));
}

function createInstalment(match: RegExpExecArray | null): Instalment {
  const [number, count] = [Number(match?.[1]), Number(match?.[2])];
  return number >= 1 && count >= 2 && number <= count ? { number, count } : undefined;
}

export function readInstalmentCell(cells: string[], { index, header }: Column): Instalment {
  const cell = cells[index] ?? '';
  return /^[1-9]\d?$/.test(cell) && INSTALMENT_NUMBER_HEADER.test(header)
    ? { number: Number(cell) }
    : createInstalment(BARE_INSTALMENT.exec(cell));
}

/** A bare "02/10" is an instalment only on Brazilian cards; elsewhere it is a date. */
export function findInstalment(
  description: string,
  { country, isLiability }: ParseContext,
): Instalment {
  return (
    createInstalment(LABELLED_INSTALMENT.exec(description)) ??
    (country === 'BR' && isLiability
      ? createInstalment(BARE_INSTALMENT.exec(description))
      : undefined)
  );
}

export function findCardLast4(description: string, cardCell = ''): string | undefined {
  return (/(\d{4})$/.exec(cardCell) ?? CARD_IN_DESCRIPTION.exec(description))?.[1];
}
