import type { Patterns } from '../../language/vocabulary';

/** Words that show what a sentence is for. Where two overlap, the longer one counts. */
export interface Cues {
  /** "Remind me". */
  reminder: Patterns;
  /** "Schedule", "to my calendar". */
  command: Patterns;
  /** "Meeting", "dentist". */
  appointment: Patterns;
  /** "Need to", "pick up". */
  task: Patterns;
  /** Money that has gone out: "paid", "cost". */
  spent: Patterns;
  /** "Was": a past amount, in either direction. */
  amountedTo: Patterns;
  /** "Came in": money in, unless it is said of a purchase or a bill. */
  arrived: Patterns;
  /** Money that has come in: "got paid", "sent me". */
  received: Patterns;
  refund: Patterns;
  /** Money that will go out: "is due", "have to pay". */
  due: Patterns;
  /** Money that will come in: "payday", "I get paid". */
  payday: Patterns;
  /** "Owes me": a debt to the user, which is no entry until it is paid. */
  receivable: Patterns;
  bill: Patterns;
  subscription: Patterns;
  /** Marks a question or a greeting, which is no entry. */
  smallTalk: Patterns;
  /** "Each": the amount is the price of one of several items. */
  unitPrice: Patterns;
  /** "No wait": the amount after it replaces the one before. */
  correction: Patterns;
}

export type Cue = keyof Cues;

export interface IntentVocabulary {
  /** Chooses the merchant names that apply when the user's country is not given. */
  defaultCountry: string;
  cues: Cues;
  /** A question about money, a denied payment or a cancellation: no entry, whatever it names. */
  outOfScope: Patterns;
  /** Money in even beside a `spent` cue: "a client paid", "from selling". They stay in the title. */
  incomePhrases: Patterns;
  /** Receiving one of these is money out: a bill, a fine. */
  paymentDemands: Patterns;
  /** Paid services that have no category. A bare number beside one is its price. */
  uncategorizedServices: Patterns;
  /** Charges on top of a price: a tip, delivery. */
  surcharges: Patterns;
  /** "Plus a", which adds one of `surcharges` to the price before it. */
  additionWords: Patterns;
  /** Removed from anywhere in a title. */
  fillers: Patterns;
  /** Removed from the start of a title. */
  leadingWords: Patterns;
  /** Removed from the end of a title, and before each gap in it. */
  trailingWords: Patterns;
}
