import type { z } from 'zod';

/** The contract of one callable function, shared by the app and the server. */
export interface CallableContract<Input, Output> {
  /** The deployed endpoint id. */
  name: string;
  inputSchema: z.ZodType<Input>;
  /** Applies to both the client and the server. */
  timeoutMs: number;
  /** Carries the `Output` type; never set. */
  output?: Output;
}

const DEFAULT_TIMEOUT_MS = 60_000;

/** Curried so that `Output` is explicit while `Input` is inferred from `inputSchema`. */
export function defineCallable<Output>(): <Input>(definition: {
  name: string;
  inputSchema: z.ZodType<Input>;
  timeoutMs?: number;
}) => CallableContract<Input, Output> {
  return (definition) => ({ timeoutMs: DEFAULT_TIMEOUT_MS, ...definition });
}
