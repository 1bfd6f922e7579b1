import { yieldToEventLoop } from '../../database/yieldToEventLoop';
import type { Steps } from '../../domain/bills/steps';

const SLICE_MS = 8;

/** Runs `steps` without blocking. Returns undefined as soon as `isCancelled` is true between slices. */
export async function runInSlices<Result>(
  steps: Steps<Result>,
  isCancelled: () => boolean,
): Promise<Result | undefined> {
  let sliceStartMs = performance.now();
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
    if (performance.now() - sliceStartMs < SLICE_MS) continue;
    await yieldToEventLoop();
    if (isCancelled()) return undefined;
    sliceStartMs = performance.now();
  }
}
