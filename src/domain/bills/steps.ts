/** A long computation that yields wherever its caller may pause it. */
export type Steps<Result> = Generator<void, Result, void>;

/** Runs `steps` to the end without pausing. */
export function runSteps<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) return step.value;
  }
}
