import { openReconnectingSocket } from '../reconnectingSocket';

let connections;
let socket;

/** Closes the current connection, and returns the time until the next attempt. */
function measureReconnectDelayMs() {
  const closedAt = Date.now();
  connections.at(-1).onClose();
  jest.advanceTimersToNextTimer();
  return connections.at(-1).createdAt - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
  connections = [];
  socket = openReconnectingSocket({
    url: 'ws://api.test/ws',
    pingMessage: 'ping',
    openSocket(_url, listeners) {
      connections.push({ ...listeners, createdAt: Date.now(), send: jest.fn(), close: jest.fn() });
      return connections.at(-1);
    },
    onOpen: jest.fn(),
    onMessage: jest.fn(),
    onClose: jest.fn(),
  });
});

afterEach(() => jest.restoreAllMocks());

it('backs off from 1 s to 30 s', () => {
  expect(Array.from({ length: 7 }, measureReconnectDelayMs)).toEqual([
    1000, 2000, 4000, 8000, 16_000, 30_000, 30_000,
  ]);
});

it('adds jitter without exceeding 30 s', () => {
  jest.mocked(Math.random).mockReturnValue(1);

  const delays = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect([delays[0], delays.at(-1)]).toEqual([1250, 30_000]);
});

it('resets the backoff on a message, but not on a mere handshake', () => {
  measureReconnectDelayMs();

  connections.at(-1).onOpen();
  expect(measureReconnectDelayMs()).toBe(2000);
  connections.at(-1).onMessage('pong');
  expect(measureReconnectDelayMs()).toBe(1000);
});

it('reconnects when a handshake stalls', () => {
  jest.advanceTimersByTime(11_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

it('reconnects when a ping gets no response', () => {
  connections[0].onOpen();

  jest.advanceTimersByTime(36_000);

  expect(connections[0].send).toHaveBeenCalledWith('ping');
  expect(connections).toHaveLength(2);
});

it('pings up to 10 seconds earlier, at random', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  connections[0].onOpen();

  jest.advanceTimersByTime(15_000);

  expect(connections[0].send).toHaveBeenCalledWith('ping');
});

it('stays connected when a ping gets a response', () => {
  connections[0].onOpen();
  jest.advanceTimersByTime(25_000);

  connections[0].onMessage('pong');
  jest.advanceTimersByTime(20_000);

  expect(connections).toHaveLength(1);
});

it('stops reconnecting once it is closed', () => {
  connections[0].onClose();

  socket.close();
  jest.advanceTimersByTime(60_000);

  expect(connections).toHaveLength(1);
});
