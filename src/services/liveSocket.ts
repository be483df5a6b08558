import type {ClientMessage, ServerMessage} from './generated/models';

// The server's limits are 200 subscriptions of all topics and 4 KB per message.
const TOPICS = {
  availability: {subscribeType: 'subscribe', unsubscribeType: 'unsubscribe', maxCount: 180},
  roster: {subscribeType: 'subscribe_roster', unsubscribeType: 'unsubscribe_roster', maxCount: 20},
} as const;
const MAX_IDS_PER_MESSAGE = 100;
const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

type Topic = keyof typeof TOPICS;

interface LiveSocketHandlers {
  /** Called when an open connection ends. */
  onDisconnect: () => void;
  /** Called when a connection opens after a drop, during which messages may have been missed. */
  onReconnect: () => void;
}

function createSubscriptions() {
  return {subscriberCounts: new Map<string, number>(), sentIds: new Set<string>()};
}

/** The app's one WebSocket. It keeps its token and subscriptions across reconnections. */
export class LiveSocket {
  private socket: WebSocket | null = null;
  private isOpen = false;
  private token: string | null = null;
  private failureCount = 0;
  private reconnectTimer?: ReturnType<typeof setTimeout>;
  private syncTimer?: ReturnType<typeof setTimeout>;
  private readonly messageListeners = new Set<(message: ServerMessage) => void>();
  private readonly subscriptions = {
    availability: createSubscriptions(),
    roster: createSubscriptions(),
  };

  constructor(
    private readonly url: string,
    private readonly handlers: LiveSocketHandlers,
  ) {}

  connect(): void {
    this.socket = new WebSocket(this.url);
    this.socket.onopen = () => this.handleOpen();
    this.socket.onclose = () => this.scheduleReconnect();
    this.socket.onmessage = event => {
      const message = JSON.parse(event.data);
      this.messageListeners.forEach(listener => listener(message));
    };
  }

  disconnect(): void {
    clearTimeout(this.reconnectTimer);
    if (this.socket) {
      this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
      this.socket.close();
      this.socket = null;
    }
    if (this.isOpen) {
      this.isOpen = false;
      this.handlers.onDisconnect();
    }
  }

  /** Identifies the user, for rosters and notifications. Null continues as a guest. */
  setToken(token: string | null): void {
    this.token = token;
    if (this.isOpen) {
      this.sendMessage({type: 'authenticate', token});
      // The server drops the roster subscriptions on each authentication.
      this.subscriptions.roster.sentIds.clear();
      this.syncSubscriptions();
    }
  }

  /** Returns the function that removes `listener`. */
  addMessageListener(listener: (message: ServerMessage) => void): () => void {
    this.messageListeners.add(listener);
    return () => this.messageListeners.delete(listener);
  }

  /** Subscribes to `topic` of `sessionId` and returns the function that unsubscribes. */
  subscribeToSession(topic: Topic, sessionId: string): () => void {
    this.changeSubscriberCount(topic, sessionId, 1);
    return () => this.changeSubscriberCount(topic, sessionId, -1);
  }

  private handleOpen() {
    if (this.failureCount > 0) {
      this.handlers.onReconnect();
    }
    this.failureCount = 0;
    this.isOpen = true;
    Object.values(this.subscriptions).forEach(({sentIds}) => sentIds.clear());
    if (this.token) {
      this.sendMessage({type: 'authenticate', token: this.token});
    }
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

  private changeSubscriberCount(topic: Topic, sessionId: string, change: number) {
    const {subscriberCounts} = this.subscriptions[topic];
    const count = (subscriberCounts.get(sessionId) ?? 0) + change;
    if (count > 0) {
      subscriberCounts.set(sessionId, count);
    } else {
      subscriberCounts.delete(sessionId);
    }
    // The cards of one render share one message.
    clearTimeout(this.syncTimer);
    this.syncTimer = setTimeout(() => this.syncSubscriptions(), 0);
  }

  private syncSubscriptions() {
    if (this.isOpen) {
      this.syncTopic('availability');
      this.syncTopic('roster');
    }
  }

  private syncTopic(topic: Topic) {
    const {subscribeType, unsubscribeType, maxCount} = TOPICS[topic];
    const {subscriberCounts, sentIds} = this.subscriptions[topic];
    const newestIds = new Set([...subscriberCounts.keys()].slice(-maxCount));
    const changes = [
      {type: unsubscribeType, ids: [...sentIds].filter(id => !newestIds.has(id))},
      {type: subscribeType, ids: [...newestIds].filter(id => !sentIds.has(id))},
    ];
    for (const {type, ids} of changes) {
      for (let index = 0; index < ids.length; index += MAX_IDS_PER_MESSAGE) {
        this.sendMessage({type, sessionIds: ids.slice(index, index + MAX_IDS_PER_MESSAGE)});
      }
    }
    this.subscriptions[topic].sentIds = newestIds;
  }

  private sendMessage(message: ClientMessage) {
    this.socket?.send(JSON.stringify(message));
  }
}
