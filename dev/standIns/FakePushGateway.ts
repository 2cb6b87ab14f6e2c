import type { Alert } from '../../src/domain/alerts';
import type { PushGateway } from '../../src/services/device/pushGateway';

/** Records registrations and emits test alerts. Real alerts still arrive through `gateway`. */
export class FakePushGateway implements PushGateway {
  /** The token of each `register` call, and null for each `unregister` call. */
  readonly registrations: (string | null)[] = [];
  private readonly handlers = new Set<(alert: Alert) => void>();

  constructor(private readonly gateway: PushGateway) {}

  register(token: string): void {
    this.registrations.push(token);
    this.gateway.register(token);
  }

  unregister(): void {
    this.registrations.push(null);
    this.gateway.unregister();
  }

  onMessage(handler: (alert: Alert) => void): () => void {
    this.handlers.add(handler);
    const removeGatewayHandler = this.gateway.onMessage(handler);
    return () => {
      this.handlers.delete(handler);
      removeGatewayHandler();
    };
  }

  emitAlert(alert: Alert): void {
    this.handlers.forEach((handler) => handler(alert));
  }
}
