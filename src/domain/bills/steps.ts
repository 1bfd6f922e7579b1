/** A long computation that yields wherever its caller may pause it. */
export type Steps<Result> = Generator<void, Result, void>;
