import { z } from 'zod';

const CPF_LENGTH = 11;

function computeCheckDigit(digits: string): number {
  const weightedSum = [...digits].reduce(
    (sum, digit, index) => sum + Number(digit) * (digits.length + 1 - index),
    0,
  );
  return ((weightedSum * 10) % 11) % 10;
}

/** Removes the separators of `000.000.000-00` and converts full-width digits. */
function normalizeCpf(text: string): string {
  return text.normalize('NFKC').replace(/[\s.\-/]/g, '');
}

/** Checks both check digits. A repeated digit passes that check but is never issued. */
export function isValidCpf(digits: string): boolean {
  if (!/^\d{11}$/.test(digits) || /^(\d)\1+$/.test(digits)) return false;
  const checkDigits = [digits.slice(0, 9), digits.slice(0, 10)].map(computeCheckDigit);
  return digits.endsWith(checkDigits.join(''));
}

/** Formats a complete or partially typed CPF as `000.000.000-00`. */
export function formatCpf(text: string): string {
  const digits = normalizeCpf(text).replace(/\D/g, '').slice(0, CPF_LENGTH);
  const baseNumber = (digits.slice(0, 9).match(/\d{1,3}/g) ?? []).join('.');
  return digits.length > 9 ? `${baseNumber}-${digits.slice(9)}` : baseNumber;
}

export const cpfSchema = z
  .string()
  .max(30)
  .transform(normalizeCpf)
  .refine(isValidCpf, 'banks/invalid-cpf');
