import type { Schema } from '../../src/lib/apiTypes';
import type { Socket, SocketListeners } from '../../src/services/device/socket';
import type { FakeApi } from './FakeApi';

type ServerMessage = Schema<'ServerMessage'>;

function getReply(message: Schema<'ClientMessage'>): ServerMessage | null {
  switch (message.type) {
    case 'subscribe':
      return { type: 'subscribed', tripId: message.tripId };
    case 'authenticate':
      return { type: 'authenticated' };
    case 'ping':
      return { type: 'pong' };
    case 'unsubscribe':
      return null;
  }
}

/** An in-memory /ws. It confirms every request, and sends the events that a test scripts. */
export class FakeSocketServer {
  isAccepting = true;
  readonly receivedMessages: Schema<'ClientMessage'>[] = [];
  readonly clients = new Set<SocketListeners>();

  constructor(private readonly api: FakeApi) {}

  readonly openSocket = (_url: string, client: SocketListeners): Socket => {
    const isAccepted = this.isAccepting && this.api.isReachable;
    const handshakeTimer = setTimeout(() => {
      if (!isAccepted) return client.onClose();
      this.clients.add(client);
      client.onOpen();
    });
    return {
      send: (data) => {
        const message = JSON.parse(data);
        this.receivedMessages.push(message);
        const reply = getReply(message);
        if (reply) setTimeout(() => this.sendMessage(client, reply));
      },
      close: () => {
        clearTimeout(handshakeTimer);
        this.clients.delete(client);
      },
    };
  };

  broadcast(message: ServerMessage): void {
    this.clients.forEach((client) => this.sendMessage(client, message));
  }

  dropClients(): void {
    this.clients.forEach((client) => client.onClose());
  }

  private sendMessage(client: SocketListeners, message: ServerMessage): void {
    if (this.clients.has(client)) client.onMessage(JSON.stringify(message));
  }
}
