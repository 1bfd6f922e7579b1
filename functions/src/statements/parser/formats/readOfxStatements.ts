import { MAX_STATEMENT_ROWS } from '../../../../../src/domain/statements/parseResult';
import { StatementParseError } from '../StatementParseError';
import { cleanCell } from '../values/cleanCell';

/** Element values by upper-case tag name. */
export type OfxFields = Partial<Record<string, string>>;

export interface OfxStatement {
  isCard: boolean;
  fields: OfxFields;
  ledgerBalance: OfxFields;
  transactions: OfxFields[];
  pendingCount: number;
}

const TAG = /<(\/?)([\w.]{1,64})>/g;
const CHARACTERS_BY_ENTITY: OfxFields = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
  nbsp: ' ',
};

function decodeValue(rawValue: string): string {
  const value = rawValue.trim();
  if (value.startsWith('<![CDATA['))
    return cleanCell(value.slice('<![CDATA['.length).replace(/\]\]>$/, ''));
  return cleanCell(
    value
      .replace(/<[\w.]{1,64} ?\/>/g, '')
      .replace(/&(#\d{1,5}|#x[\da-f]{1,5}|[a-z]{2,4});/gi, (entity, name: string) =>
        name.startsWith('#')
          ? String.fromCodePoint(Number(name.replace('#', '0')))
          : (CHARACTERS_BY_ENTITY[name] ?? entity),
      ),
  );
}

/**
 * Scans OFX 1 (SGML) and OFX 2 (XML) alike, because banks close elements in every possible way.
 * The ofx-js package is no alternative: it rejects CDATA and empty elements, and takes exponential time on a long tag name.
 */
export function readOfxStatements(text: string): OfxStatement[] {
  if (!/<\/(?:OFX|BANKTRANLIST)>/i.test(text)) throw new StatementParseError('corrupt-file');
  const statements: OfxStatement[] = [];
  let target: OfxFields = {};
  let openElement: { name: string; valueStart: number } | undefined;
  let transactionCount = 0;

  for (const { 0: tag, 1: slash, 2: rawName = '', index } of text.matchAll(TAG)) {
    if (openElement)
      target[openElement.name] ||= decodeValue(text.slice(openElement.valueStart, index));
    const name = rawName.toUpperCase();
    const statement = statements.at(-1);
    openElement = slash ? undefined : { name, valueStart: index + tag.length };

    if (slash) {
      if (name === 'STMTTRN' || name === 'LEDGERBAL') target = {};
    } else if (/^(?:CC|INV)?STMTRS$/.test(name)) {
      target = {};
      statements.push({
        isCard: name === 'CCSTMTRS',
        fields: target,
        ledgerBalance: {},
        transactions: [],
        pendingCount: 0,
      });
    } else if (statement && name === 'STMTTRN') {
      if (++transactionCount > MAX_STATEMENT_ROWS) throw new StatementParseError('too-many-rows');
      target = {};
      statement.transactions.push(target);
    } else if (statement && name === 'STMTTRNP') {
      target = {};
      statement.pendingCount += 1;
    } else if (statement && name === 'LEDGERBAL') {
      target = statement.ledgerBalance;
    }
  }
  return statements;
}
