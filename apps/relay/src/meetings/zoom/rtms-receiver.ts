import { createHmac } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';

import type { EndReason } from '@saidso/contracts/bots';
import { parseUrl } from '@saidso/contracts/meeting-link';

import type { ZoomStream } from '../bots/bot-record';
import type { Call } from '../bots/call';
import { getTimeMs } from '../clock';
import type { ZoomEndpoints } from '../platform-endpoints';
import type { ClientCredentials } from '../sign-in/oauth-client';
import { AudioMixer } from './audio-mixer';
import {
  AUDIO_SUBSCRIPTION,
  convertStopReason,
  HANDSHAKE_STATUS,
  MEDIA_INTERRUPTED_EVENT,
  MESSAGE_TYPE,
  PROTOCOL_VERSION,
  type RtmsMessage,
  TERMINATED_STREAM_STATE,
} from './rtms-protocol';
import { RtmsSocket } from './rtms-socket';

const POLL_INTERVAL_MS = 100;
const RECONNECT_DELAY_MS = 1_000;
const RECONNECT_TIMEOUT_MS = 60_000;

/** Zoom reports a duplicate until it notices that the previous connection is gone. */
const RETRYABLE_STATUSES = new Set<number | undefined>([
  HANDSHAKE_STATUS.duplicateSignaling,
  HANDSHAKE_STATUS.duplicateMedia,
  HANDSHAKE_STATUS.internalError,
]);

const HANDSHAKE_BY_CHANNEL = {
  signaling: { msg_type: MESSAGE_TYPE.signalingHandshake },
  media: { msg_type: MESSAGE_TYPE.mediaHandshake, ...AUDIO_SUBSCRIPTION },
};

type Channel = keyof typeof HANDSHAKE_BY_CHANNEL;
type ReceiverOptions = ClientCredentials & ZoomStream & Pick<ZoomEndpoints, 'streamOriginPattern'>;

/** Keeps a stream's signaling and media sockets connected, and passes its audio to the call. */
export class RtmsReceiver {
  private readonly call: Call;
  private readonly options: ReceiverOptions;
  private readonly mixer: AudioMixer;
  private readonly sockets: Partial<Record<Channel, RtmsSocket>> = {};
  private signalingUrl: string;
  /** Defined while the signaling handshake is in effect. */
  private mediaUrl: string | undefined;
  private disconnectedAtMs: number | undefined;
  private endReason: EndReason | undefined;

  constructor(call: Call, options: ReceiverOptions) {
    this.call = call;
    this.options = options;
    this.signalingUrl = options.signalingUrl;
    this.mixer = new AudioMixer((packet) => call.writeAudio(packet));
    this.disconnectedAtMs = getTimeMs(call.clock);
  }

  async receiveStream(): Promise<EndReason> {
    const { clock, signal } = this.call;
    try {
      while (!this.endReason) {
        const nowMs = getTimeMs(clock);
        if (nowMs - (this.disconnectedAtMs ?? nowMs) > RECONNECT_TIMEOUT_MS) return 'interrupted';
        this.applyFailover();
        if (!this.sockets.signaling) this.openSocket('signaling', this.signalingUrl);
        if (!this.sockets.media && this.mediaUrl) this.openSocket('media', this.mediaUrl);
        await delay(POLL_INTERVAL_MS, undefined, { signal });
      }
      return this.endReason;
    } finally {
      await this.closeSockets();
      this.mixer.flushFrames();
    }
  }

  /** Leaves the current server if a webhook has moved the stream to another. */
  private applyFailover(): void {
    const { stream } = this.call.bot.record;
    if (!stream || stream.signalingUrl === this.signalingUrl) return;
    this.signalingUrl = stream.signalingUrl;
    this.disconnectedAtMs = getTimeMs(this.call.clock);
    void this.sockets.signaling?.close();
  }

  private openSocket(channel: Channel, url: string): void {
    const { clientId, clientSecret, meetingUuid, streamId, streamOriginPattern } = this.options;
    if (!streamOriginPattern.test(parseUrl(url)?.origin ?? '')) {
      this.endReason = 'platform_refused';
      return;
    }
    const handshake = {
      ...HANDSHAKE_BY_CHANNEL[channel],
      protocol_version: PROTOCOL_VERSION,
      sequence: 1,
      meeting_uuid: meetingUuid,
      rtms_stream_id: streamId,
      signature: createHmac('sha256', clientSecret)
        .update(`${clientId},${meetingUuid},${streamId}`)
        .digest('hex'),
    };
    const socket = new RtmsSocket(url, handshake, (message) => this.handleMessage(message));
    this.sockets[channel] = socket;
    void socket.closed.then(() => this.handleClose(channel));
  }

  private handleClose(channel: Channel): void {
    this.disconnectedAtMs ??= getTimeMs(this.call.clock);
    if (channel === 'signaling') {
      this.mediaUrl = undefined;
      void this.sockets.media?.close();
    }
    setTimeout(() => delete this.sockets[channel], RECONNECT_DELAY_MS).unref();
  }

  private handleMessage(message: RtmsMessage): void {
    switch (message.msg_type) {
      case MESSAGE_TYPE.audio:
        if (message.content) this.mixer.addPacket(message.content);
        break;
      case MESSAGE_TYPE.signalingHandshakeResponse:
        if (message.status_code !== HANDSHAKE_STATUS.ok)
          return this.handleRejection('signaling', message);
        this.mediaUrl = message.media_server?.server_urls?.audio;
        break;
      case MESSAGE_TYPE.mediaHandshakeResponse:
        if (message.status_code !== HANDSHAKE_STATUS.ok)
          return this.handleRejection('media', message);
        this.disconnectedAtMs = undefined;
        this.sendCommand(MESSAGE_TYPE.clientReady);
        this.call.reportAdmission();
        break;
      case MESSAGE_TYPE.eventUpdate:
        if (message.event?.event_type === MEDIA_INTERRUPTED_EVENT) void this.sockets.media?.close();
        break;
      case MESSAGE_TYPE.streamStateUpdate:
        if (message.state === TERMINATED_STREAM_STATE)
          this.endReason = convertStopReason(message.reason);
        break;
    }
  }

  private handleRejection(channel: Channel, { status_code: status }: RtmsMessage): void {
    if (RETRYABLE_STATUSES.has(status)) void this.sockets[channel]?.close();
    else if (status === HANDSHAKE_STATUS.invalidStreamId) this.endReason ??= 'interrupted';
    else this.endReason ??= 'platform_refused';
  }

  private sendCommand(messageType: number): void {
    this.sockets.signaling?.sendMessage({
      msg_type: messageType,
      rtms_stream_id: this.options.streamId,
    });
  }

  private async closeSockets(): Promise<void> {
    // A suspended stream stays open, so that the relay can reconnect after its restart.
    if (!this.endReason && this.call.stopReason !== 'suspended')
      this.sendCommand(MESSAGE_TYPE.closeStream);
    await Promise.all(Object.values(this.sockets).map((socket) => socket.close()));
  }
}
