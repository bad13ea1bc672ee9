import axios, { type AxiosRequestConfig, type AxiosResponse, HttpStatusCode, isAxiosError } from 'axios';

import type { RelayAccess } from '@/adapters/relay';
import { REQUEST_TIMEOUT_MS, SYNC_FORMAT_VERSION } from '@/constants/sync';
import { SyncError } from '@/domain/syncFailure';
import type { FailureCause, SyncCursor, SyncRecord } from '@/types/sync';

import type { PullResponse, PushRequest } from './generated/types.gen';
import { zPushResponse } from './generated/zod.gen';
import { parsePullResponse } from './pullResponse';

/** Any other error status is a `serviceFailure`. */
const CAUSES_BY_STATUS: Record<number, FailureCause> = {
  [HttpStatusCode.Unauthorized]: 'noAccount',
  [HttpStatusCode.Forbidden]: 'noAccount',
  [HttpStatusCode.PayloadTooLarge]: 'invalidRecord',
  [HttpStatusCode.UnprocessableEntity]: 'invalidRecord',
  [HttpStatusCode.InsufficientStorage]: 'storageFull',
};

/** The relay rebuilt its index, or the token belongs to another account than the request's epoch. */
export class EpochMismatchError extends SyncError {
  constructor() {
    super('serviceFailure');
  }
}

async function sendWithToken(relay: RelayAccess, token: string, request: AxiosRequestConfig): Promise<AxiosResponse> {
  // React Native on Android reports an expired `timeout` option as a network error, so a timer aborts the request.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    return await axios.request({
      ...request,
      baseURL: relay.url,
      adapter: relay.httpAdapter,
      headers: { Authorization: `Bearer ${token}` },
      signal: controller.signal,
      validateStatus: null,
    });
  } catch (error) {
    throw isAxiosError(error) ? new SyncError(controller.signal.aborted ? 'timeout' : 'offline') : error;
  } finally {
    clearTimeout(timer);
  }
}

/** Returns the body of a successful response. A refused token is replaced once. */
async function sendRequest(relay: RelayAccess, request: AxiosRequestConfig, canRetry = true): Promise<unknown> {
  const token = await relay.identity.fetchToken();
  if (token === null) throw new SyncError('noAccount');
  const { status, headers, data } = await sendWithToken(relay, token, request);
  if (status === HttpStatusCode.Ok) return data;
  if (status === HttpStatusCode.Conflict) throw new EpochMismatchError();

  const cause = CAUSES_BY_STATUS[status] ?? 'serviceFailure';
  if (cause === 'noAccount' && canRetry) {
    await relay.identity.invalidateToken(token);
    return sendRequest(relay, request, false);
  }
  const retryAfterSeconds = Number(headers['retry-after']);
  throw new SyncError(cause, retryAfterSeconds > 0 ? { retryAfterMs: retryAfterSeconds * 1000 } : {});
}

/** Returns the page that follows `cursor`, or without one the first page. */
export async function pullPage(relay: RelayAccess, cursor?: SyncCursor): Promise<PullResponse> {
  const params = { epoch: cursor?.epoch, since: cursor?.since };
  return parsePullResponse(await sendRequest(relay, { method: 'GET', url: '/sync/pull', params }));
}

/** Resolves only when the relay has acknowledged `records`. */
export async function pushBatch(relay: RelayAccess, epoch: string, records: SyncRecord[]): Promise<void> {
  const data: PushRequest = { formatVersion: SYNC_FORMAT_VERSION, epoch, records };
  const body = await sendRequest(relay, { method: 'POST', url: '/sync/push', data });
  if (!zPushResponse.safeParse(body).success) throw new SyncError('serviceFailure');
}
