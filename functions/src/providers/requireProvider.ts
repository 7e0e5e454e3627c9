import { AppError } from '../../../models/errors';

export function requireProvider<T>(provider: T | null): T {
  if (provider === null) throw new AppError('not-available');
  return provider;
}
