import { type LiveEvent, liveEventSchema, SOCKET_SIGNED_OUT } from '@medq/core';
import { SERVER_ADDRESS } from '../device/server-address';

const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 30_000;

export interface LiveListener {
  onEvent(event: LiveEvent): void;
  /** Events are not replayed, so whatever happened before this must be fetched. */
  onOpen(): void;
  onDrop(): void;
  onSignedOut(): void;
}

/** Doubles with each failure. The jitter keeps a restarted server from meeting every phone at once. */
const waitAfter = (failures: number) =>
  Math.min(FIRST_WAIT_MS * 2 ** failures, LONGEST_WAIT_MS) * (0.5 + Math.random() / 2);

function eventIn(frame: string): LiveEvent | undefined {
  try {
    return liveEventSchema.parse(JSON.parse(frame));
  } catch {
    // A newer server may send events that this release does not know.
    return undefined;
  }
}

/** Stays connected until its session ends, or the function that it returns is called. */
export function listenLive(token: string, listener: LiveListener): () => void {
  const address = `${SERVER_ADDRESS.replace(/^http/, 'ws')}/ws?token=${encodeURIComponent(token)}`;
  let socket: WebSocket;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  function connect() {
    socket = new WebSocket(address);
    socket.onopen = () => {
      failures = 0;
      listener.onOpen();
    };
    socket.onmessage = ({ data }) => {
      const event = eventIn(data);
      if (event) listener.onEvent(event);
    };
    socket.onclose = ({ code }) => {
      if (code === SOCKET_SIGNED_OUT) return listener.onSignedOut();
      retry = setTimeout(connect, waitAfter(failures++));
      listener.onDrop();
    };
  }

  connect();
  return () => {
    clearTimeout(retry);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  };
}
