import { AppError } from '../../../models/errors';

import { clearCache } from './cache';
import { writeTexts } from './keyValue';

/** Stores data that exists nowhere else. When storage is full, the cache gives up its space first. */
export async function writeDurably(key: string, value: unknown): Promise<void> {
  const writeValue = (): Promise<void> => writeTexts([[key, JSON.stringify(value)]]);
  try {
    await writeValue()
      .catch(() => clearCache(['browsed']).then(writeValue))
      .catch(() => clearCache().then(writeValue));
  } catch {
    throw new AppError('storage-full');
  }
}
