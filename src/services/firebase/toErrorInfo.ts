import { AppError, type ErrorCode, type ErrorInfo, errorInfoSchema } from '../../../models/errors';

const ERROR_CODES_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  unavailable: 'offline',
  'permission-denied': 'not-allowed',
  'invalid-argument': 'invalid-input',
  'resource-exhausted': 'busy',
  'auth/network-request-failed': 'offline',
  // The SDK reports a failed fetch as "internal". The server's own errors always carry details.
  'functions/internal': 'offline',
  'functions/deadline-exceeded': 'timeout',
  'functions/resource-exhausted': 'busy',
  'functions/unavailable': 'busy',
};

export function toErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof AppError) return { code: error.code, field: error.field };
  const { code = '', details } = (error ?? {}) as { code?: string; details?: unknown };
  return (
    errorInfoSchema.safeParse(details ?? error).data ?? {
      code: ERROR_CODES_BY_FIREBASE_CODE[code] ?? 'unknown',
    }
  );
}
