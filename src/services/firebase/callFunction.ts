import { httpsCallable } from 'firebase/functions';

import type { CallInput, CallName, CallOutput } from '../../../models/calls';

import { getBackend } from './backend';

const DEFAULT_TIMEOUT_MS = 15_000;
const TIMEOUTS_MS: Partial<Record<CallName, number>> = { translateGuide: 55_000, deleteAccount: 55_000 };

export async function callFunction<Name extends CallName>(
  name: Name,
  input: CallInput<Name>,
): Promise<CallOutput<Name>> {
  const timeout = TIMEOUTS_MS[name] ?? DEFAULT_TIMEOUT_MS;
  const call = httpsCallable<CallInput<Name>, CallOutput<Name>>(getBackend().functions, name, { timeout });
  return (await call(input)).data;
}
