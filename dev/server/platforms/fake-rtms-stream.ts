import { createHmac, randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';

import type { ClientCredentials } from '@saidso/relay/meetings/sign-in/oauth-client';
import type { WebSocket } from 'ws';

// The numbers are those of Zoom's documents. Importing the relay's would hide a mistake in them.

const PACKET_MS = 20;
const PACKET_BYTES = 640;
const KEEP_ALIVE_INTERVAL_MS = 10_000;
const MAX_UNANSWERED_KEEP_ALIVES = 3;
const AUDIO_PARAMETERS = {
  content_type: 2,
  sample_rate: 1,
  channel: 1,
  codec: 1,
  data_opt: 2,
  send_rate: PACKET_MS,
};

export const STOP_REASON = {
  host: 1,
  userLeft: 3,
  ended: 6,
  revoked: 8,
  receiver: 20,
  keepAlive: 24,
};

export type Channel = 'signaling' | 'media';
type Message = Record<string, unknown>;

const HANDSHAKE_TYPE_BY_CHANNEL = { signaling: 1, media: 3 };

function sendMessage(socket: WebSocket | undefined, message: Message): Promise<unknown> {
  return new Promise((resolve) =>
    socket ? socket.send(JSON.stringify(message), resolve) : resolve(null),
  );
}

/** Enforces signatures, the order of handshakes, one connection a channel and keep-alives. */
export class FakeRtmsStream {
  readonly id = randomUUID();
  readonly meetingUuid = btoa(randomUUID());
  readonly sockets = new Map<Channel, WebSocket>();
  readonly unansweredKeepAlives = { signaling: 0, media: 0 };
  /** Increases at each failover. Only the latest server accepts connections. */
  serverNumber = 1;
  isReady = false;
  stopReason: number | undefined;

  private readonly credentials: ClientCredentials;
  private readonly socketOrigin: string;
  private readonly events = new EventEmitter();
  private readonly speakerNames: string[] = [];
  private audioTimestamp = Date.now();

  constructor(credentials: ClientCredentials, socketOrigin: string) {
    this.credentials = credentials;
    this.socketOrigin = socketOrigin;
  }

  getSocketUrl(channel: Channel): string {
    return `${this.socketOrigin}/rtms/${this.id}/${channel}/${this.serverNumber}`;
  }

  acceptSocket(channel: Channel, socket: WebSocket): void {
    socket.once('message', (data: Buffer) => {
      const status = this.checkHandshake(channel, JSON.parse(data.toString()));
      void sendMessage(socket, {
        msg_type: HANDSHAKE_TYPE_BY_CHANNEL[channel] + 1,
        status_code: status,
        reason: '',
        media_server: { server_urls: { audio: this.getSocketUrl('media') } },
      });
      if (status === 0) this.registerSocket(channel, socket);
      else socket.close();
    });
  }

  /** Like Zoom, it buffers audio until the client is ready. */
  async sendAudio(pcm: Buffer, speakerName: string): Promise<void> {
    if (!this.speakerNames.includes(speakerName)) this.speakerNames.push(speakerName);
    this.audioTimestamp = Math.max(this.audioTimestamp, Date.now());
    for (let offset = 0; offset < pcm.length && !this.stopReason; offset += PACKET_BYTES) {
      if (!this.isReady) await once(this.events, 'change');
      const content = {
        user_id: 16_778_240 + this.speakerNames.indexOf(speakerName),
        user_name: speakerName,
        data: pcm.subarray(offset, offset + PACKET_BYTES).toString('base64'),
        timestamp: this.audioTimestamp,
      };
      this.audioTimestamp += PACKET_MS;
      await sendMessage(this.sockets.get('media'), { msg_type: 14, content });
    }
  }

  sendKeepAlive(channel: Channel): void {
    if (this.unansweredKeepAlives[channel] >= MAX_UNANSWERED_KEEP_ALIVES)
      this.stopStream(STOP_REASON.keepAlive);
    this.unansweredKeepAlives[channel] += 1;
    void sendMessage(this.sockets.get(channel), { msg_type: 12, timestamp: Date.now() });
  }

  dropConnection(channel: Channel): void {
    this.isReady = false;
    this.sockets.get(channel)?.terminate();
  }

  stopStream(reason: number): void {
    this.stopReason ??= reason;
    this.events.emit('change');
    void sendMessage(this.sockets.get('signaling'), { msg_type: 8, state: 4, reason });
    for (const socket of this.sockets.values()) socket.close();
  }

  /** Returns an RTMS status code. */
  private checkHandshake(channel: Channel, message: Message): number {
    const { clientId, clientSecret } = this.credentials;
    const signature = createHmac('sha256', clientSecret).update(
      [clientId, this.meetingUuid, this.id].join(','),
    );
    if (message.msg_type !== HANDSHAKE_TYPE_BY_CHANNEL[channel]) return 1;
    if (message.rtms_stream_id !== this.id || this.stopReason) return 2;
    if (message.signature !== signature.digest('hex')) return 3;
    if (message.protocol_version !== 1 || message.meeting_uuid !== this.meetingUuid) return 4;
    if (channel === 'signaling') return this.sockets.has('signaling') ? 8 : 0;
    if (!this.sockets.has('signaling')) return 40;
    if (message.media_type !== 1) return 7;
    if (!isDeepStrictEqual(message.media_params, { audio: AUDIO_PARAMETERS })) return 18;
    return this.sockets.has('media') ? 16 : 0;
  }

  private registerSocket(channel: Channel, socket: WebSocket): void {
    const timer = setInterval(() => this.sendKeepAlive(channel), KEEP_ALIVE_INTERVAL_MS);
    this.sockets.set(channel, socket);
    socket.on('message', (data: Buffer) =>
      this.handleMessage(channel, JSON.parse(data.toString())),
    );
    socket.on('close', () => {
      clearInterval(timer);
      this.sockets.delete(channel);
      this.isReady = false;
    });
  }

  private handleMessage(channel: Channel, message: Message): void {
    if (message.msg_type === 13 && message.timestamp) this.unansweredKeepAlives[channel] = 0;
    if (channel !== 'signaling' || message.rtms_stream_id !== this.id) return;
    if (message.msg_type === 21) this.stopStream(STOP_REASON.receiver);
    if (message.msg_type === 7 && this.sockets.has('media')) {
      this.isReady = true;
      this.events.emit('change');
    }
  }
}
