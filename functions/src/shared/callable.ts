import { GrpcStatus } from 'firebase-admin/firestore';
import { type CallableFunction, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

import type { CallInput, CallName, CallOutput } from '../../../models/calls';
import { HOUR_MS } from '../../../models/dates';
import { AppError, type ErrorInfo, getIssueErrorCode } from '../../../models/errors';

import { enforceRateLimit } from './rateLimit';
import { findSession, type Session } from './session';

const DEFAULT_HOURLY_LIMIT = 120;

type Callable<Name extends CallName> = CallableFunction<unknown, Promise<CallOutput<Name>>>;
export type Callables<Names extends CallName> = { [Name in Names]: Callable<Name> };

interface CallableDefinition<Name extends CallName, Caller> {
  schema: z.ZodType<CallInput<Name>>;
  /** Calls per hour for one member or, for a guest, one IP address. */
  hourlyLimit?: number;
  handle(input: CallInput<Name>, caller: Caller): Promise<CallOutput<Name>>;
}

function toErrorInfo(error: unknown): ErrorInfo {
  if (error instanceof AppError) return { code: error.code, field: error.field };
  if ((error as { code?: unknown }).code === GrpcStatus.ABORTED) return { code: 'busy' };
  logger.error(error);
  return { code: 'unknown' };
}

/** Google's front end appends the peer's address. Earlier entries come from the client and prove nothing. */
function getClientAddress({ rawRequest }: CallableRequest<unknown>): string {
  const forwardedAddresses = String(rawRequest.headers['x-forwarded-for'] ?? '').split(',');
  return forwardedAddresses.at(-1)?.trim() ?? '';
}

function parseInput<T>(schema: z.ZodType<T>, data: unknown): T {
  const result = schema.safeParse(data);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.findLast((key) => typeof key === 'string');
  throw new AppError(getIssueErrorCode(issue ?? {}), field);
}

function createCallable<Name extends CallName, Caller>(
  name: Name,
  { schema, hourlyLimit = DEFAULT_HOURLY_LIMIT, handle }: CallableDefinition<Name, Caller>,
  authorize: (session: Session | null) => Caller,
): Callable<Name> {
  return onCall<unknown, Promise<CallOutput<Name>>>(async (request): Promise<CallOutput<Name>> => {
    try {
      const session = await findSession(request);
      const caller = authorize(session);
      const input = parseInput(schema, request.data);
      const callerKey = session?.memberId ?? getClientAddress(request);
      await enforceRateLimit(`${name}:${callerKey}`, { maxCount: hourlyLimit, windowMs: HOUR_MS });
      return await handle(input, caller);
    } catch (error) {
      const info = toErrorInfo(error);
      throw new HttpsError(info.code === 'unknown' ? 'internal' : 'failed-precondition', info.code, info);
    }
  });
}

export function createOpenCallable<Name extends CallName>(
  name: Name,
  definition: CallableDefinition<Name, Session | null>,
): Callable<Name> {
  return createCallable(name, definition, (session) => session);
}

export function createMemberCallable<Name extends CallName>(
  name: Name,
  definition: CallableDefinition<Name, Session> & { allowsInactiveAccount?: boolean },
): Callable<Name> {
  return createCallable(name, definition, (session) => {
    if (!session) throw new AppError('sign-in-required');
    if (session.status !== 'active' && !definition.allowsInactiveAccount)
      throw new AppError('account-suspended');
    return session;
  });
}
