import { AppError } from '../../../models/errors';

export interface ServiceAddress {
  url: string;
  timeoutMs: number;
}

interface ServiceResponse {
  ok: boolean;
  status: number;
  /** `undefined` when the body is not JSON. */
  json: unknown;
}

/** Drops the parser's error, because it quotes `body`, which can hold a person's text and must not be logged. */
function parseJson(body: string): unknown {
  try {
    return JSON.parse(body);
  } catch {
    return undefined;
  }
}

/** Throws `timeout` unless the whole response arrives within `service.timeoutMs`. */
export async function fetchFromService(
  service: ServiceAddress,
  path: string,
  init: RequestInit = {},
): Promise<ServiceResponse> {
  const signal = AbortSignal.timeout(service.timeoutMs);
  try {
    const response = await fetch(service.url.replace(/\/$/, '') + path, { ...init, signal });
    return { ok: response.ok, status: response.status, json: parseJson(await response.text()) };
  } catch (error) {
    throw signal.aborted ? new AppError('timeout') : error;
  }
}
