import { z } from 'zod';

import { isSecureUrl } from '../core/sendHttpRequest';

const secureUrlSchema = z.string().refine(isSecureUrl, 'Expected an HTTPS or loopback URL');
const pemSchema = z.string().includes('-----BEGIN ');
const privateKeySchema = z.object({ keyId: z.string().min(1), privateKey: pemSchema });

const institutionFields = {
  id: z.string().regex(/^[a-z0-9-]{1,64}$/),
  name: z.string().min(1).max(100),
  issuer: secureUrlSchema,
  apiBaseUrl: secureUrlSchema.transform((url) => url.replace(/\/$/, '')),
  clientId: z.string().min(1),
};

const transportSchema = z.object({
  certificate: pemSchema,
  privateKey: pemSchema,
  /** Replaces Node's trusted roots for this institution. */
  certificateAuthority: pemSchema.optional(),
});

const fdxInstitutionSchema = z.object({
  ...institutionFields,
  country: z.literal('US'),
  clientSecret: z.string().min(1),
  clientAuthentication: z
    .enum(['client_secret_basic', 'client_secret_post'])
    .default('client_secret_basic'),
  scope: z.string().default('openid offline_access Account Transactions'),
  /** For an authorization server without OpenID discovery. */
  endpoints: z
    .object({
      authorization: secureUrlSchema,
      token: secureUrlSchema,
      revocation: secureUrlSchema.optional(),
    })
    .optional(),
  transport: transportSchema.optional(),
});

const brazilInstitutionSchema = z.object({ ...institutionFields, country: z.literal('BR') });

/** A participant registers one set of keys in the directory and uses it with every bank. */
const brazilKeysSchema = z.object({
  signingKey: privateKeySchema,
  encryptionKey: privateKeySchema,
  transport: transportSchema,
});

const encryptionKeySchema = z
  .base64()
  .refine((key) => Buffer.from(key, 'base64').length === 32, 'Expected a 32-byte key');

export const bankConfigurationSchema = z
  .object({
    /** URL of the `bankRedirect` function, as registered with every institution. */
    redirectUri: secureUrlSchema,
    encryptionKeys: z.tuple([encryptionKeySchema], encryptionKeySchema),
    brazilKeys: brazilKeysSchema.optional(),
    institutions: z.array(
      z.discriminatedUnion('country', [fdxInstitutionSchema, brazilInstitutionSchema]),
    ),
  })
  .transform(({ brazilKeys, institutions, ...settings }, context) => ({
    ...settings,
    institutions: institutions.map((institution): InstitutionConfiguration => {
      if (institution.country === 'US') return institution;
      if (brazilKeys) return { ...institution, ...brazilKeys };
      context.addIssue({ code: 'custom', path: ['brazilKeys'], message: 'Required for Brazil' });
      return z.NEVER;
    }),
  }));

export type BankConfigurationInput = z.input<typeof bankConfigurationSchema>;
export type BankConfiguration = z.infer<typeof bankConfigurationSchema>;
export type FdxInstitution = z.infer<typeof fdxInstitutionSchema>;
export type BrazilInstitution = z.infer<typeof brazilInstitutionSchema> &
  z.infer<typeof brazilKeysSchema>;
export type InstitutionConfiguration = FdxInstitution | BrazilInstitution;
