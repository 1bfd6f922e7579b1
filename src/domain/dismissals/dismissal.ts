import { z } from 'zod';

import { epochMsSchema, idSchema } from '../validation/fields';

/** Records that the user declined a suggestion or notice. The id identifies what was declined. */
export const dismissalSchema = z.object({ id: idSchema, createdAtMs: epochMsSchema });
export type Dismissal = z.infer<typeof dismissalSchema>;
