/** @jest-environment node */
import { once } from 'node:events';
import path from 'node:path';

import { openWebSocket } from '../../../adapters/openWebSocket';
import { RealtimeClient } from '../RealtimeClient';

// The presets resolve `ws` to its browser stub, so its Node entry is loaded by directory.
const { WebSocket, WebSocketServer } = jest.requireActual(
  path.dirname(require.resolve('ws/package.json')),
);

const TRIP_ID = '2026-10-27_702';
const HIDDEN_MESSAGE = { type: 'report_hidden', id: 'report-1', tripId: TRIP_ID };

let server;
let client: RealtimeClient;
let requestUrls: string[];
let receivedMessages: object[];
/** The frames that the server replays after it has confirmed a subscription. */
let script: string[];

function waitForEvent(type: string) {
  return new Promise((resolve) =>
    client.addListener((event) => event.type === type && resolve(event)),
  );
}

function serveSocket(socket, request) {
  requestUrls.push(request.url);
  socket.on('message', (data) => {
    const message = JSON.parse(data.toString());
    receivedMessages.push(message);
    if (message.type === 'authenticate') socket.send(JSON.stringify({ type: 'authenticated' }));
    if (message.type !== 'subscribe') return;
    socket.send(JSON.stringify({ type: 'subscribed', tripId: message.tripId }));
    script.forEach((frame) => socket.send(frame));
  });
}

beforeEach(async () => {
  globalThis.WebSocket = WebSocket;
  requestUrls = [];
  receivedMessages = [];
  script = [];
  server = new WebSocketServer({ host: '127.0.0.1', port: 0 }).on('connection', serveSocket);
  await once(server, 'listening');
  client = new RealtimeClient(`http://127.0.0.1:${server.address().port}`, openWebSocket);
  client.setEnabled(true);
});

afterEach(async () => {
  client.setEnabled(false);
  server.clients.forEach((socket) => socket.terminate());
  await new Promise((resolve) => server.close(resolve));
});

it("delivers a train's events to a guest", async () => {
  script = [JSON.stringify(HIDDEN_MESSAGE)];

  client.subscribeTrain(TRIP_ID);

  expect(await waitForEvent('report_hidden')).toEqual(HIDDEN_MESSAGE);
  expect(receivedMessages).toEqual([{ type: 'subscribe', tripId: TRIP_ID }]);
});

it('sends the token in a message, not in the URL', async () => {
  client.setToken('secret');
  await waitForEvent('authenticated');

  expect(requestUrls).toEqual(['/ws']);
  expect(receivedMessages).toEqual([{ type: 'authenticate', token: 'secret' }]);
});

it('skips malformed and unknown messages', async () => {
  script = ['{"type":', 'null', '42', '{"type":"new_type"}', JSON.stringify(HIDDEN_MESSAGE)];

  client.subscribeTrain(TRIP_ID);

  expect(await waitForEvent('report_hidden')).toEqual(HIDDEN_MESSAGE);
});

it('authenticates and subscribes again after the connection drops', async () => {
  client.setToken('secret');
  client.subscribeTrain(TRIP_ID);
  await waitForEvent('subscribed');
  const firstMessages = receivedMessages.splice(0);

  server.clients.forEach((socket) => socket.terminate());
  await waitForEvent('disconnected');
  expect(client.isSubscribed(TRIP_ID)).toBe(false);
  await waitForEvent('subscribed');

  expect(receivedMessages).toEqual(firstMessages);
  expect(client.isSubscribed(TRIP_ID)).toBe(true);
});

it('continues as a guest on a new socket after sign-out', async () => {
  client.setToken('secret');
  client.subscribeTrain(TRIP_ID);
  await waitForEvent('subscribed');

  client.setToken(null);
  await waitForEvent('subscribed');

  expect(requestUrls).toHaveLength(2);
  expect(client.isAuthenticated()).toBe(false);
});

it("keeps a shared subscription until its last subscriber leaves, then closes a guest's socket", async () => {
  const unsubscribeFirst = client.subscribeTrain(TRIP_ID);
  const unsubscribeSecond = client.subscribeTrain(TRIP_ID);
  await waitForEvent('subscribed');
  const [socket] = server.clients;

  unsubscribeFirst();
  expect(client.isSubscribed(TRIP_ID)).toBe(true);
  unsubscribeSecond();
  await once(socket, 'close');

  expect(receivedMessages).toEqual([
    { type: 'subscribe', tripId: TRIP_ID },
    { type: 'unsubscribe', tripId: TRIP_ID },
  ]);
});
