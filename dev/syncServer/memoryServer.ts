import { EventEmitter } from 'node:events';

import { memoize } from 'es-toolkit/function';
import { delay } from 'es-toolkit/promise';

import { TEST_TOKEN_PREFIX } from './addresses';
import { createMemoryAccount, type MemoryAccount } from './memoryAccount';
import { buildErrorResponse, type ErrorStatus, handlePull, handlePush, type ServerResponse } from './protocol';

export type Endpoint = 'pull' | 'push';

export interface Fault {
  /** Limits the fault to one endpoint. */
  endpoint?: Endpoint;
  delayMs?: number;
  /** Closes the connection before, or after, the request takes effect. */
  drop?: 'request' | 'response';
  status?: ErrorStatus;
  retryAfterSeconds?: number;
}

interface ServerRequest {
  method: string;
  url: URL;
  authorization: string;
  body: string;
}

/** An in-memory implementation of the sync protocol, independent of a transport. */
export interface MemoryServer {
  /** The endpoints of all requests so far. */
  readonly requestLog: Endpoint[];
  /** Resolves to `null` for a dropped connection. */
  handleRequest(request: ServerRequest): Promise<ServerResponse | null>;
  /** Sends `ready`, then `changed` after each push. Returns the function that unsubscribes, or `null` for a refused token. */
  subscribeToEvents(token: string, sendEvent: (type: 'ready' | 'changed') => void): (() => void) | null;
  getAccount(accountName: string): MemoryAccount;
  /** Applies to every later request. `{}` restores normal operation. */
  setFault(fault: Fault): void;
}

const ENDPOINTS: Record<string, Endpoint> = { 'GET /sync/pull': 'pull', 'POST /sync/push': 'push' };

function parseAccountName(token: string): string | null {
  return (token.startsWith(TEST_TOKEN_PREFIX) && token.slice(TEST_TOKEN_PREFIX.length)) || null;
}

export function createMemoryServer(): MemoryServer {
  const getAccount = memoize(createMemoryAccount);
  const pushEvents = new EventEmitter().setMaxListeners(0);
  const requestLog: Endpoint[] = [];
  let currentFault: Fault = {};

  function runEndpoint(endpoint: Endpoint, { url, authorization, body }: ServerRequest): ServerResponse {
    const accountName = parseAccountName(authorization.replace(/^Bearer /, ''));
    if (!accountName) return buildErrorResponse(401);
    if (endpoint === 'pull') return handlePull(getAccount(accountName), url.searchParams);
    const response = handlePush(getAccount(accountName), body);
    if (response.status === 200) pushEvents.emit(`push:${accountName}`);
    return response;
  }

  return {
    requestLog,
    getAccount,
    setFault: (fault) => {
      currentFault = fault;
    },
    handleRequest: async (request) => {
      const endpoint = ENDPOINTS[`${request.method} ${request.url.pathname}`];
      if (!endpoint) return { status: 404, body: 'Not Found' };
      requestLog.push(endpoint);
      const fault = (currentFault.endpoint ?? endpoint) === endpoint ? currentFault : {};
      if (fault.delayMs) await delay(fault.delayMs);
      if (fault.drop === 'request') return null;
      if (fault.status) return buildErrorResponse(fault.status, fault.retryAfterSeconds);
      const response = runEndpoint(endpoint, request);
      return fault.drop === 'response' ? null : response;
    },
    subscribeToEvents: (token, sendEvent) => {
      const accountName = parseAccountName(token);
      if (!accountName) return null;
      const sendChanged = (): void => sendEvent('changed');
      pushEvents.on(`push:${accountName}`, sendChanged);
      sendEvent('ready');
      return () => void pushEvents.off(`push:${accountName}`, sendChanged);
    },
  };
}
