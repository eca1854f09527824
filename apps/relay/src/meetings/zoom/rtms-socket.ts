import { WebSocket } from 'ws';

import { MESSAGE_TYPE, type RtmsMessage, rtmsMessageSchema } from './rtms-protocol';

const CONNECT_TIMEOUT_MS = 10_000;
const CLOSE_TIMEOUT_MS = 5_000;
const MAX_MESSAGE_BYTES = 1024 * 1024;

/** Zoom sends keep-alives on an idle socket, and advises reconnecting after 65 s without one. */
const INACTIVITY_TIMEOUT_MS = 65_000;

function parseMessage(data: Buffer): RtmsMessage | undefined {
  try {
    return rtmsMessageSchema.parse(JSON.parse(data.toString()));
  } catch {
    return undefined;
  }
}

/** A signaling or media connection. It sends its handshake and answers keep-alives. */
export class RtmsSocket {
  /** Resolves when the connection ends, for any cause. */
  readonly closed: Promise<void>;

  private readonly socket: WebSocket;

  constructor(url: string, handshake: object, handleMessage: (message: RtmsMessage) => void) {
    const socket = new WebSocket(url, {
      handshakeTimeout: CONNECT_TIMEOUT_MS,
      maxPayload: MAX_MESSAGE_BYTES,
    });
    const inactivityTimer = setTimeout(() => socket.terminate(), INACTIVITY_TIMEOUT_MS);
    this.socket = socket;
    this.closed = new Promise((resolve) => socket.on('close', resolve)).then(() =>
      clearTimeout(inactivityTimer),
    );
    // A `close` event follows every error.
    socket.on('error', () => {});
    socket.on('open', () => this.sendMessage(handshake));
    socket.on('message', (data: Buffer) => {
      inactivityTimer.refresh();
      const message = parseMessage(data);
      if (message?.msg_type === MESSAGE_TYPE.keepAlive) {
        this.sendMessage({
          msg_type: MESSAGE_TYPE.keepAliveResponse,
          timestamp: message.timestamp,
        });
      } else if (message) {
        handleMessage(message);
      }
    });
  }

  sendMessage(message: object): void {
    if (this.socket.readyState === WebSocket.OPEN) this.socket.send(JSON.stringify(message));
  }

  /** Messages that are in flight are still delivered. */
  async close(): Promise<void> {
    this.socket.close();
    const timer = setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS);
    await this.closed;
    clearTimeout(timer);
  }
}
