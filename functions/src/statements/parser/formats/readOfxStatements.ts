import { Parser } from 'htmlparser2';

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

/** OFX 1 (SGML) leaves elements open. As void elements they never nest, so both versions read alike. */
class OfxParser extends Parser {
  protected override isVoidElement(name: string): boolean {
    return name !== 'stmttrn';
  }
}

export function readOfxStatements(text: string): OfxStatement[] {
  if (!/<\/(?:OFX|BANKTRANLIST)>/i.test(text)) throw new StatementParseError('corrupt-file');
  const statements: OfxStatement[] = [];
  let target: OfxFields = {};
  let element = { name: '', value: '' };
  let transactionCount = 0;

  function storeElement(): void {
    if (element.value !== '') target[element.name] ||= cleanCell(element.value);
    element = { name: '', value: '' };
  }

  function openElement(name: string): void {
    storeElement();
    element.name = name;
    const statement = statements.at(-1);
    if (/^(?:CC|INV)?STMTRS$/.test(name)) {
      target = {};
      const isCard = name === 'CCSTMTRS';
      statements.push({
        isCard,
        fields: target,
        ledgerBalance: {},
        transactions: [],
        pendingCount: 0,
      });
    } else if (name === 'STMTTRN') {
      if (++transactionCount > MAX_STATEMENT_ROWS) throw new StatementParseError('too-many-rows');
      target = {};
      statement?.transactions.push(target);
    } else if (statement && name === 'STMTTRNP') {
      target = {};
      statement.pendingCount += 1;
    } else if (statement && name === 'LEDGERBAL') {
      target = statement.ledgerBalance;
    } else if (name === 'AVAILBAL') {
      target = {};
    }
  }

  new OfxParser(
    {
      onopentagname: (name) => openElement(name.toUpperCase()),
      ontext: (value) => (element.value += value),
      onclosetag: (name) => {
        if (name !== 'stmttrn') return;
        storeElement();
        target = {};
      },
      onend: storeElement,
    },
    { xmlMode: true, lowerCaseTags: true },
  ).end(text);
  return statements;
}
