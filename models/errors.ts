import { z } from 'zod';

export const ERROR_CODES = [
  'offline',
  'timeout',
  'busy',
  'unknown',
  'not-available',
  'not-found',
  'not-allowed',
  'invalid-input',
  'rate-limited',
  'storage-full',
  'outbox-full',
  'sign-in-required',
  'recent-sign-in-required',
  'account-suspended',
  'invalid-email',
  'invalid-phone',
  'invalid-code',
  'wrong-code',
  'expired-code',
  'too-many-attempts',
  'delivery-failed',
  'wrong-account',
  'method-in-use',
  'last-method',
  'passkey-failed',
  'invalid-amount',
  'ambiguous-amount',
  'too-many-decimals',
  'invalid-count',
  'invalid-date',
  'date-in-past',
  'check-out-not-after-check-in',
  'stay-too-long',
  'over-capacity',
  'booking-overlap',
  'cancellation-too-late',
  'listing-closed',
  'own-listing',
  'already-applied',
  'already-requested',
  'status-changed',
  'mentor-unavailable',
  'photo-failed',
  'unsupported-language',
  'no-translation',
] as const;

export const errorCodeSchema = z.enum(ERROR_CODES);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** The serializable form of an error: it crosses the callable boundary and is kept in the store. */
export const errorInfoSchema = z.object({ code: errorCodeSchema, field: z.string().nullish() });
export type ErrorInfo = z.infer<typeof errorInfoSchema>;

export class AppError extends Error implements ErrorInfo {
  readonly code: ErrorCode;
  readonly field: string | null;

  constructor(code: ErrorCode, field: string | null = null) {
    super(field ? `${code} (field: ${field})` : code);
    this.name = 'AppError';
    this.code = code;
    this.field = field;
  }
}

const RETRYABLE_CODES: readonly ErrorCode[] = ['offline', 'timeout', 'busy', 'unknown'];

export function isRetryable(error: ErrorInfo): boolean {
  return RETRYABLE_CODES.includes(error.code);
}

export function isConnectionError(error: ErrorInfo): boolean {
  return error.code === 'offline' || error.code === 'timeout';
}

/** Options for a zod refinement, so that the form and the server report the same error code. */
export function withErrorCode(code: ErrorCode): { params: { code: ErrorCode } } {
  return { params: { code } };
}

export function getIssueErrorCode(issue: { code?: string; params?: Record<string, unknown> }): ErrorCode {
  return errorCodeSchema.catch('invalid-input').parse(issue.params?.code);
}
