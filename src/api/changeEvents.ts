import type { RelayAccess } from '@/adapters/relay';

interface ChangeEventListeners {
  /** Called for `ready` and for `changed`, each of which calls for a sync. */
  onEvent: () => void;
  /** Called when the connection fails or the relay closes it. */
  onDisconnect: () => void;
}

/** Opens the WebSocket of change events. The returned function closes it without calling `onDisconnect`. */
export function openChangeEvents(relay: RelayAccess, { onEvent, onDisconnect }: ChangeEventListeners): () => void {
  const socket = relay.openSocket(`${relay.url}/sync/events`.replace(/^http/, 'ws'));
  let isClosedByCaller = false;

  async function sendToken(): Promise<void> {
    const token = await relay.identity.fetchToken();
    if (token === null || isClosedByCaller) socket.close();
    else socket.send(JSON.stringify({ type: 'authenticate', token }));
  }

  // The sync that follows the disconnect reports why no token was available.
  socket.addEventListener('open', () => void sendToken().catch(() => socket.close()));
  socket.addEventListener('message', () => isClosedByCaller || onEvent());
  socket.addEventListener('close', () => isClosedByCaller || onDisconnect());
  return () => {
    isClosedByCaller = true;
    socket.close();
  };
}
