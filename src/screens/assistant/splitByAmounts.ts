/** Splits `text` so that the parts at odd indexes are its occurrences of `amountTexts`. */
export function splitByAmounts(text: string, amountTexts: readonly string[]): string[] {
  if (amountTexts.length === 0) return [text];
  const alternatives = [...amountTexts]
    .sort((a, b) => b.length - a.length)
    .map((amountText) => amountText.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return text.split(new RegExp(`(${alternatives.join('|')})`));
}
