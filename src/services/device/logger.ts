export interface Logger {
  /** Records an unexpected error. `error` must hold no amounts, descriptions or tokens. */
  logError(error: unknown): void;
}

export const consoleLogger: Logger = {
  logError: (error) => console.error(error),
};
