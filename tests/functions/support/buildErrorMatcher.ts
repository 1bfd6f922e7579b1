/** Returns the `toMatchObject` argument for a callable's rejection with the error `code`. */
export function buildErrorMatcher(code: string) {
  return { details: { code } };
}
