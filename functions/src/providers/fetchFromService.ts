import { AppError } from '../../../models/errors';

export interface ServiceAddress {
  url: string;
  timeoutMs: number;
}

export async function fetchFromService(
  service: ServiceAddress,
  path: string,
  init: RequestInit = {},
): Promise<Response> {
  const signal = AbortSignal.timeout(service.timeoutMs);
  try {
    return await fetch(service.url.replace(/\/$/, '') + path, { ...init, signal });
  } catch (error) {
    throw signal.aborted ? new AppError('timeout') : error;
  }
}
