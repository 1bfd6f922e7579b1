import { normalizeText } from '../text/normalizeText';

const MAX_WORD_COUNT = 4;
export const MAX_MERCHANT_KEY_LENGTH = 100;

/** A payment processor's prefix, as in `SQ *BLUE BOTTLE`. */
const PROCESSOR_PATTERN =
  /\b(?:sq|tst|sp|pp|paypal|sumup|zettle_?|iz|ztl|mp|mercadopago|pag|pg|pagseguro|ebanx|ebn|dl|dm|ec|py|clip|stripe|fs|paddle\.net)\s?\*/;
/** A German PayPal debit names the merchant last. */
const PAYPAL_DEBIT_PATTERN = /^.*paypal.*ihr einkauf bei /;
/** A day and month that the bank appends to a name, as in `PIX TRANSF MARCOS05/01`. */
const ATTACHED_DATE_PATTERN = /([a-z])(\d\d\/\d\d)\b/;
const CJK_PREFIX_PATTERN =
  /^(?:支付宝|财付通|微信支付|云闪付|消费|快捷支付|振込|フリコミ|口座振替|デビット)+/;
const WORD_SEPARATOR_PATTERN = /[\s!-&(-/:-@[-`{-~·•–—、。・【】「」]+/;
const DOMAIN_PATTERN = /\bwww\.|\.(?:com|net|org|co)(?:\.[a-z]{2})?\b/g;
/** A reference, date or card number; a name such as `O2` or `C6` has a single digit. */
const REFERENCE_PATTERN = /^\d$|\d.*\d/;
const CJK_RUN_PATTERN = /[\u3040-\u30ff\u3400-\u9fff]+/g;

/** Words with which banks introduce the merchant. */
const BANK_WORDS = new Set(
  `pos purchase authorized on debit credit card checkcard payment to from at ach recurring visa
  mastercard contactless direct dd so standing order pending online transfer zelle aplpay
  jan feb mar apr may jun jul aug sep oct nov dec
  compra compras no de da do com em para cartao debito credito pagamento pagto pgto pix ted enviado
  enviada recebido recebida transferencia transf boleto pelo efetuado efetuada pag deb automatico qrs
  pago en con tarjeta tarj recibo adeudo bizum a
  cb carte paiement par achat prlv prelevement sepa vir virement du facture
  kartenzahlung lastschrift basislastschrift girocard ec ueberweisung uberweisung dauerauftrag
  folgelastschrift erstlastschrift gutschrift an von
  carta addebito sdd bonifico presso acquisto favore di del`.split(/\s+/),
);
/** Bank words that only connect others. As the first word they belong to a name, as in `Con Edison`. */
const CONNECTOR_WORDS = new Set(['an', 'con', 'da', 'de', 'del', 'di', 'du', 'von']);
/** Words that start the details after the merchant. */
const TRAILER_WORDS = new Set(['ref', 'reference', 'id', 'ppd', 'conf', 'parcela', 'parc']);

/**
 * Returns the part of `description` that stays the same across one merchant's transactions:
 * without processor prefix, bank wording, dates and reference numbers. Empty when nothing is left.
 */
export function getMerchantKey(description: string): string {
  const words = normalizeText(description)
    .replace(PAYPAL_DEBIT_PATTERN, '')
    .replace(ATTACHED_DATE_PATTERN, '$1 $2')
    .replace(PROCESSOR_PATTERN, ' ')
    .replace(DOMAIN_PATTERN, ' ')
    .replace(/['’]/g, '')
    .replace(CJK_RUN_PATTERN, (run) => ` ${run.replace(CJK_PREFIX_PATTERN, '')} `)
    .split(WORD_SEPARATOR_PATTERN);

  const merchantWords: string[] = [];
  for (const [index, word] of words.entries()) {
    if (word === '') continue;
    const isDetail = REFERENCE_PATTERN.test(word) || TRAILER_WORDS.has(word);
    const isBankWord = BANK_WORDS.has(word) && !(index === 0 && CONNECTOR_WORDS.has(word));
    if (merchantWords.length === 0 && (isDetail || isBankWord)) continue;
    if (isDetail || merchantWords.length === MAX_WORD_COUNT) break;
    merchantWords.push(word);
  }
  return merchantWords.join(' ').slice(0, MAX_MERCHANT_KEY_LENGTH);
}

/** Returns a merchant key as the user reads it: `blue bottle` gives `Blue Bottle`. */
export function getMerchantName(merchantKey: string): string {
  return merchantKey.replace(/(?:^| )\S/g, (initial) => initial.toUpperCase());
}
