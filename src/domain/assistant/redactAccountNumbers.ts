const REDACTION_MARK = '•••';
const MIN_ACCOUNT_DIGIT_COUNT = 7;

const FULL_WIDTH_DIGIT = /[０-９]/g;
const FULL_WIDTH_OFFSET = '０'.charCodeAt(0) - '0'.charCodeAt(0);

const IBAN = /\b[a-z]{2}\d{2}(?:[a-z\d]{11,30}|(?: [a-z\d]{4})(?: [a-z]?\d[a-z\d]{0,3}){2,7})\b/gi;
const DIGIT_GROUPS = /\d+(?:(?:[\s.,/－ー–-]| - | {2,3})\d+)*/g;

const ACCOUNT_WORDS = [
  'account|acct|card|conta|cart[aã]o|ag[eê]ncia|cuenta|tarjeta|compte|carte|konto|karte|conto|carta',
  'ending(?: in| with)?|terminad[oa] e[mn]|(?:finiss|termin)ant par|termina con|endung',
  '口座|カード|末尾|下4桁|账号|账户|卡号|尾号|[*x•]{2}',
].join('|');
const NUMBER_WORDS = 'number|n[uú]m[eé]ro|nummer|nr|no|n[º°]|final|is|番号';
/** A short number is an account's only where the words before it say so. */
const LABELLED_NUMBER = new RegExp(
  `((?:${ACCOUNT_WORDS})(?: ?(?:${NUMBER_WORDS})){0,2}[\\s.:：#は是]{0,3})(?!20\\d\\d(?!\\d))\\d{4}[\\d-]*`,
  'gi',
);

const GROUPED_AMOUNT = /^\d{1,3}(?:([\s.,])\d{3}(?:\1\d{3})?(?:[.,]000)?)(?:[.,]\d{1,2})?$/;
const PLAIN_AMOUNT = /^(?:\d{1,9}[.,]\d{1,2}|\d{1,5}0{4,6})$/;
const DATE = /^(?:20\d\d[./-]\d\d?[./-]\d\d?|\d\d?[./-]\d\d?[./-]20\d\d|20\d\d\D+20\d\d)$/;

function isAccountNumber(digitGroups: string): boolean {
  const digitCount = digitGroups.replace(/\D/g, '').length;
  return (
    digitCount >= MIN_ACCOUNT_DIGIT_COUNT &&
    ![GROUPED_AMOUNT, PLAIN_AMOUNT, DATE].some((pattern) => pattern.test(digitGroups))
  );
}

/** Masks account and card numbers in `text`, and keeps amounts and dates. It never lengthens `text`. */
export function redactAccountNumbers(text: string): string {
  return text
    .replace(FULL_WIDTH_DIGIT, (digit) =>
      String.fromCharCode(digit.charCodeAt(0) - FULL_WIDTH_OFFSET),
    )
    .replace(IBAN, REDACTION_MARK)
    .replace(DIGIT_GROUPS, (groups) => (isAccountNumber(groups) ? REDACTION_MARK : groups))
    .replace(LABELLED_NUMBER, `$1${REDACTION_MARK}`);
}
