import { z } from 'zod';

import { parseDecimalInput } from '../money/parseAmountInput';
import { type BusinessProfile, businessProfileSchema, DEFAULT_TERM_DAYS } from './businessProfile';

export type ProfileFields = Omit<BusinessProfile, 'id'>;
export type ProfileFormValues = Record<keyof ProfileFields, string>;

export function createProfileFormSchema(
  locale: string,
): z.ZodType<ProfileFields, ProfileFormValues> {
  const { shape } = businessProfileSchema;
  const text = z.string().trim();
  const integer = z.string().transform((value) => parseDecimalInput(value, 0, locale) ?? NaN);
  return z.object({
    name: text.pipe(shape.name),
    address: text.pipe(shape.address),
    taxId: text.pipe(shape.taxId),
    paymentDetails: text.pipe(shape.paymentDetails),
    termDays: integer.pipe(shape.termDays),
    firstNumber: integer.pipe(shape.firstNumber),
  });
}

export function getProfileFormValues(profile: BusinessProfile | undefined): ProfileFormValues {
  return {
    name: profile?.name ?? '',
    address: profile?.address ?? '',
    taxId: profile?.taxId ?? '',
    paymentDetails: profile?.paymentDetails ?? '',
    termDays: String(profile?.termDays ?? DEFAULT_TERM_DAYS),
    firstNumber: String(profile?.firstNumber ?? 1),
  };
}
