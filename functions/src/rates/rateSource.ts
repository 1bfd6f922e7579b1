export interface RateQuote {
  /** An upper-case code, not necessarily a supported currency. */
  code: string;
  /** The USD value of one major unit. */
  rateUsd: number;
  /** When the source published the rate, if it says so. */
  sourceTimeMs?: number;
}

export interface RateSource {
  /** Rejects when the source is unreachable or its response is malformed. */
  fetchQuotes(): Promise<RateQuote[]>;
}

export interface RateServices {
  /** Undefined when the operator has configured no feed. */
  rateSource: RateSource | undefined;
}
