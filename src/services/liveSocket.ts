import type {AvailabilityMessage, SubscriptionMessage} from './generated/models';

// The server's limits are 200 subscriptions and 4 KB per message.
const MAX_SUBSCRIPTION_COUNT = 200;
const MAX_IDS_PER_MESSAGE = 100;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

export interface LiveSocketHandlers {
  onMessage: (message: AvailabilityMessage) => void;
  /** Called when an open connection ends. */
  onDisconnect: () => void;
  /** Called when a connection opens after a drop, during which messages may have been missed. */
  onReconnect: () => void;
}

/** The app's one WebSocket. It keeps its subscriptions across reconnections. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private syncTimer?: ReturnType<typeof setTimeout>;
  private readonly subscriberCounts = new Map<string, number>();
  /** The ids that the server has, or null while no connection is open. */
  private sentIds: Set<string> | null = null;

  constructor(
    private readonly url: string,
    private readonly handlers: LiveSocketHandlers,
  ) {}

  connect(): void {
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onmessage = event => this.handlers.onMessage(JSON.parse(event.data));
    this.socket.onclose = () => this.scheduleReconnect();
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    if (this.sentIds) {
      this.sentIds = null;
      this.handlers.onDisconnect();
    }
  }

  /** Subscribes to `sessionId` and returns the function that unsubscribes. */
  subscribeToSession(sessionId: string): () => void {
    this.changeSubscriberCount(sessionId, 1);
    return () => this.changeSubscriberCount(sessionId, -1);
  }

  private handleOpen() {
    if (this.failureCount > 0) {
      this.handlers.onReconnect();
    }
    this.failureCount = 0;
    this.sentIds = new Set();
    this.syncSubscriptions();
  }

  private scheduleReconnect() {
    this.disconnect();
    const delayMs = Math.min(
      MIN_RECONNECT_DELAY_MS * 2 ** this.failureCount,
      MAX_RECONNECT_DELAY_MS,
    );
    this.failureCount += 1;
    // The jitter spreads the reconnections of all phones after a server restart.
    this.reconnectTimer = setTimeout(() => this.connect(), delayMs * (0.5 + Math.random() / 2));
  }

  private changeSubscriberCount(sessionId: string, change: number) {
    const count = (this.subscriberCounts.get(sessionId) ?? 0) + change;
    if (count > 0) {
      this.subscriberCounts.set(sessionId, count);
    } else {
      this.subscriberCounts.delete(sessionId);
    }
    // The cards of one render share one message.
    clearTimeout(this.syncTimer);
    this.syncTimer = setTimeout(() => this.syncSubscriptions(), 0);
  }

  private syncSubscriptions() {
    const {sentIds} = this;
    if (!sentIds) {
      return;
    }
    const newestIds = new Set([...this.subscriberCounts.keys()].slice(-MAX_SUBSCRIPTION_COUNT));
    const removedIds = [...sentIds].filter(id => !newestIds.has(id));
    const addedIds = [...newestIds].filter(id => !sentIds.has(id));
    this.sendIds('unsubscribe', removedIds);
    this.sendIds('subscribe', addedIds);
    this.sentIds = newestIds;
  }

  private sendIds(type: SubscriptionMessage['type'], ids: string[]) {
    for (let index = 0; index < ids.length; index += MAX_IDS_PER_MESSAGE) {
      const message: SubscriptionMessage = {
        type,
        sessionIds: ids.slice(index, index + MAX_IDS_PER_MESSAGE),
      };
      this.socket?.send(JSON.stringify(message));
    }
  }
}
