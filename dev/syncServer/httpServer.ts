import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { type WebSocket, WebSocketServer } from 'ws';
import { z } from 'zod';

import type { Fault, MemoryServer } from './memoryServer';
import { parseJson, type ServerResponse } from './protocol';

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, content-type',
  'access-control-expose-headers': 'retry-after',
};
const UNAUTHORIZED_CLOSE_CODE = 4401;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), token: z.string() });

/** Adds two control endpoints to the protocol: `PUT /fault` with a `Fault`, and `DELETE /cloud?account=`. */
async function routeRequest(server: MemoryServer, request: IncomingMessage): Promise<ServerResponse | null> {
  const { method = '', headers } = request;
  const url = new URL(request.url ?? '', 'http://localhost');
  const body = await text(request);
  if (method === 'PUT' && url.pathname === '/fault') {
    server.setFault({ ...(parseJson(body) as Fault) });
  } else if (method === 'DELETE' && url.pathname === '/cloud') {
    server.getAccount(url.searchParams.get('account') ?? '').emptyCloud();
  } else if (method !== 'OPTIONS') {
    return server.handleRequest({ method, url, body, authorization: headers.authorization ?? '' });
  }
  return { status: 200, body: {} };
}

function serveEvents(server: MemoryServer, socket: WebSocket): void {
  socket.once('message', (data) => {
    const token = authenticateMessageSchema.safeParse(parseJson(String(data))).data?.token ?? '';
    const unsubscribe = server.subscribeToEvents(token, (type) => socket.send(JSON.stringify({ type })));
    if (unsubscribe) socket.once('close', unsubscribe);
    else socket.close(UNAUTHORIZED_CLOSE_CODE);
  });
}

/** Serves `server` over HTTP and WebSocket on the loopback interface. A `port` of 0 selects a free one. */
export async function startHttpServer(
  server: MemoryServer,
  port: number,
): Promise<{ url: string; stopServer: () => void }> {
  const httpServer = createServer((request, response) => {
    routeRequest(server, request)
      .then((result) => {
        if (!result) return response.destroy();
        response.writeHead(result.status, { ...CORS_HEADERS, 'content-type': 'application/json', ...result.headers });
        return response.end(JSON.stringify(result.body));
      })
      .catch((error: Error) => response.destroy(error));
  });
  const socketServer = new WebSocketServer({ server: httpServer, path: '/sync/events' });
  socketServer.on('connection', (socket) => serveEvents(server, socket));
  await once(httpServer.listen(port, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(httpServer.address() as AddressInfo).port}`,
    stopServer: () => {
      socketServer.clients.forEach((socket) => socket.terminate());
      httpServer.close().closeAllConnections();
    },
  };
}
