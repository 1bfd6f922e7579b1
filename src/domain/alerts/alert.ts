import { z } from 'zod';

import { epochMsSchema, idSchema } from '../validation/fields';

/** Written only by the server, through `PushSender`, in the user's language at that time. */
export const serverAlertSchema = z.object({
  id: idSchema,
  kind: z.literal('server'),
  title: z.string(),
  body: z.string(),
  /** What the alert is about, which decides the screen that it opens. */
  topic: z.enum(['bank-connection']).optional(),
  createdAtMs: epochMsSchema,
});
export type ServerAlert = z.infer<typeof serverAlertSchema>;

export const alertSchema = z.discriminatedUnion('kind', [serverAlertSchema]);
export type Alert = z.infer<typeof alertSchema>;
