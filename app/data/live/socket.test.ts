import { newId } from '../outbox/kind';
import { listenLive } from './socket';

const sockets: FakeSocket[] = [];

class FakeSocket {
  onopen?: () => void;
  onmessage?: (message: { data: string }) => void;
  onclose?: (close: { code: number }) => void;
  close = jest.fn(() => this.onclose?.({ code: 1000 }));
  constructor(readonly url: string) {
    sockets.push(this);
  }
}

const listener = { onEvent: jest.fn(), onOpen: jest.fn(), onDrop: jest.fn(), onSignedOut: jest.fn() };
const latest = () => sockets.at(-1)!;
let stop: () => void;

function waitAfterDrop(): number {
  const start = Date.now();
  latest().onclose?.({ code: 1006 });
  jest.runOnlyPendingTimers();
  return Date.now() - start;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets.length = 0;
  stop = listenLive('a/token', listener);
});

it('sends the token in the handshake, and passes on only the events that it knows', () => {
  const event = { type: 'queue.updated', questionId: newId() };
  for (const data of [JSON.stringify(event), '{"type":"other"}', 'not JSON']) latest().onmessage?.({ data });
  expect(latest().url).toMatch(/^ws:.*\/ws\?token=a%2Ftoken$/);
  expect(listener.onEvent.mock.calls).toEqual([[event]]);
});

it('waits twice as long after each failure, up to 30 seconds, and starts over once connected', () => {
  expect(Array.from({ length: 7 }, waitAfterDrop)).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  latest().onopen?.();
  expect(listener.onOpen).toHaveBeenCalledTimes(1);
  expect(waitAfterDrop()).toBe(1000);
});

it('does not reconnect once the server says that the session has ended', () => {
  latest().onclose?.({ code: 4401 });
  jest.runAllTimers();
  expect(listener.onSignedOut).toHaveBeenCalledTimes(1);
  expect(sockets).toHaveLength(1);
});

it('closes for good when it is stopped, even between two tries', () => {
  latest().onclose?.({ code: 1006 });
  stop();
  jest.runAllTimers();
  expect(sockets).toHaveLength(1);
  expect(latest().close).toHaveBeenCalled();
});
