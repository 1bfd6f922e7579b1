/** The last four digits of a full or masked account or card number. */
export function getLast4(accountNumber: string | null | undefined): string | undefined {
  return accountNumber?.match(/\d{4}$/)?.[0];
}
