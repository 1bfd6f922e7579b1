import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

/** Accepts surrounding spaces and the full-width characters of a Japanese or Chinese keyboard. */
export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .max(254)
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/);

export const signUpSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH),
});

/** A password set through a reset link can be shorter than `MIN_PASSWORD_LENGTH`. */
export const signInSchema = signUpSchema.extend({ password: z.string().min(1) });

export type Credentials = z.infer<typeof signUpSchema>;
