import type { z } from 'zod';

/** Parses the JSON of a secret. `{}` means not configured, because a deployment needs the secret. */
export function parseSecretConfiguration<Configuration>(
  secretName: string,
  schema: z.ZodType<Configuration>,
  json: string | undefined,
): Configuration | undefined {
  if (!json || json.trim() === '{}') return undefined;
  const { data, error } = schema.safeParse(JSON.parse(json));
  if (!error) return data;
  // `logError` logs the code; it names the fields without their values.
  const code = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
  throw Object.assign(new Error(`${secretName} is invalid: ${code}`), { code });
}
