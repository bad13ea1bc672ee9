import { z } from 'zod';

import { zPullResponse, zPushRequest } from '@/api/generated/zod.gen';
import { syncRecordSchema } from '@/api/pullResponse';
import { MAX_PUSH_BYTES, MAX_PUSH_RECORDS } from '@/constants/sync';

import type { MemoryAccount } from './memoryAccount';

export interface ServerResponse {
  status: number;
  body: unknown;
  headers?: Record<string, string>;
}

const pullQuerySchema = zPullResponse.pick({ since: true, epoch: true }).partial();
const pushRequestSchema = zPushRequest.extend({ records: z.array(syncRecordSchema).min(1).max(MAX_PUSH_RECORDS) });

const ERROR_CODES = {
  401: 'unauthorized',
  403: 'forbidden',
  429: 'rateLimited',
  502: 'providerFailure',
  503: 'serviceUnavailable',
  507: 'storageFull',
};

export type ErrorStatus = keyof typeof ERROR_CODES;

export function buildErrorResponse(status: ErrorStatus, retryAfterSeconds?: number): ServerResponse {
  return {
    status,
    body: { code: ERROR_CODES[status], message: `The request failed with status=${status}` },
    headers: retryAfterSeconds === undefined ? {} : { 'retry-after': String(retryAfterSeconds) },
  };
}

function buildValidationResponse(location: 'body' | 'query', error: z.ZodError): ServerResponse {
  const issues = error.issues.map((issue) => ({ field: [location, ...issue.path].join('.'), reason: issue.code }));
  return { status: 422, body: { code: 'invalidRequest', message: 'The request is invalid', issues } };
}

function buildEpochMismatchResponse({ getEpoch, accountKey }: MemoryAccount): ServerResponse {
  return { status: 409, body: { code: 'epochMismatch', message: 'The epoch is stale', epoch: getEpoch(), accountKey } };
}

export function handlePull(account: MemoryAccount, query: URLSearchParams): ServerResponse {
  const { data, error } = pullQuerySchema.safeParse(Object.fromEntries(query));
  if (error) return buildValidationResponse('query', error);
  if (data.epoch && data.epoch !== account.getEpoch()) return buildEpochMismatchResponse(account);
  return { status: 200, body: account.readPage(data.since ?? null) };
}

/** Returns `undefined` for malformed JSON. */
export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export function handlePush(account: MemoryAccount, body: string): ServerResponse {
  if (Buffer.byteLength(body) > MAX_PUSH_BYTES) return { status: 413, body: 'Content Too Large' };
  const { data, error } = pushRequestSchema.safeParse(parseJson(body));
  if (error) return buildValidationResponse('body', error);
  if (data.epoch !== account.getEpoch()) return buildEpochMismatchResponse(account);
  return { status: 200, body: { committedAt: account.appendBatch(data) } };
}
