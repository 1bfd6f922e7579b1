/** The code `feature/name` has its text at the translation key `feature.errors.name`. */
export const ERROR_CODES = [
  'common/offline',
  'common/unauthenticated',
  'common/forbidden',
  'common/not-found',
  'common/invalid-input',
  'common/plan-limit',
  'common/rate-limited',
  'common/not-configured',
  'common/server-error',
  'common/storage-failed',
  'common/user-deleted',
  'common/unknown',

  'auth/invalid-credentials',
  'auth/invalid-email',
  'auth/email-in-use',
  'auth/weak-password',

  'sync/depends-on-failed-change',
  'sync/unreadable-change',

  'banks/invalid-cpf',
  'banks/unknown-institution',
  'banks/unavailable',
  'banks/consent-denied',
  'banks/authorization-expired',
  'banks/no-accounts',
  'banks/needs-reauth',
  'banks/sync-in-progress',
  'banks/sync-limit',
  'banks/cannot-attach',

  'voice/permission-denied',
  'voice/recording-failed',
  'voice/interrupted',
  'voice/silence',
  'voice/transcription-failed',
  'voice/not-configured',
  'voice/recording-too-large',
  'voice/daily-limit',
  'voice/unrecognized',
  'voice/missing-rate',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];
