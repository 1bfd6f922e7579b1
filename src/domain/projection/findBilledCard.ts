import type { ItemContent } from '../calendar/calendarItem';
import { normalizeText } from '../text/normalizeText';
import type { FundedAccount } from './projectionSource';

const CARD_PATTERN =
  /\b(?:card|crd|cardmember|cartao|tarjeta|carte|carta|kreditkarte\w*)\b|(?:クレジット)?カード|信用卡/g;
/** On a transfer, these words mean a card payment too. */
const CARD_TRANSFER_PATTERN = /\b(?:fatura|e-?pay(?:ment)?|autopay|pymt)\b/;
const BILL_PATTERN =
  /\b(?:my|credit[oa]?|bill|payment|statement|balance|autopay|pay|off|fatura|pagamento|pago|paiement|releve|abrechnung|rechnung|saldo|d[aeio]|la)\b|の?(?:支払い?|引き?落とし|請求)|还款|账单/g;

function listWords(text: string): string[] {
  return text.split(/[\s\-–·.,:*#()]+/).filter(Boolean);
}

/**
 * Returns the card whose debt the bill pays, or undefined for any other bill. A bill that is only
 * charged to a card, such as a phone bill, is not that card's own bill.
 */
export function findBilledCard(
  content: ItemContent,
  accounts: readonly FundedAccount[],
): FundedAccount | undefined {
  const { kind, category = 'other', accountId, currency } = content;
  if (kind !== 'bill' || (category !== 'transfer' && category !== 'other')) return undefined;
  const cards = accounts.filter(({ account }) => account.type === 'card');
  if (cards.length === 0) return undefined;

  const linkedCard = cards.find(({ account }) => account.id === accountId);
  if (linkedCard && category === 'transfer') return linkedCard;
  if (linkedCard && -linkedCard.balanceMinor === content.amountMinor) return linkedCard;

  const title = normalizeText(content.title);
  const mentionsCard =
    title.search(CARD_PATTERN) >= 0 ||
    (category === 'transfer' && CARD_TRANSFER_PATTERN.test(title));
  const nameWords = listWords(title.replace(CARD_PATTERN, ' ').replace(BILL_PATTERN, ' '));
  const candidates = linkedCard ? [linkedCard] : cards;
  if (nameWords.length === 0) {
    const isGenericCardBill = mentionsCard || linkedCard !== undefined;
    return isGenericCardBill
      ? candidates.find(({ account }) => account.currency === (currency ?? account.currency))
      : undefined;
  }

  return candidates.find(({ account }) => {
    const { name, institution, cardLast4 = '' } = account;
    const cardWords = listWords(normalizeText(`${name} ${institution} ${cardLast4}`));
    const isCardWord = (word: string): boolean => cardWords.includes(word);
    // A bank's own wording has more words than the card's name, as in "Chase Credit Crd Epay".
    return category === 'transfer' && mentionsCard
      ? nameWords.some(isCardWord)
      : nameWords.every(isCardWord);
  });
}
