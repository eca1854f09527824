import {
  ADMISSION_TIMEOUT_MS,
  ALONE_TIMEOUT_MS,
  type EndReason,
  MAX_CALL_DURATION_MS,
  SILENCE_TIMEOUT_MS,
} from '@saidso/contracts/bots';
import type { RecordingChunk } from '@saidso/contracts/bots-chunk';

import { computeRootMeanSquare } from '../../speech/audio/sample-format';
import { type Clock, getTimeMs } from '../clock';
import { AudioEncoder, type AudioPacket } from './audio-encoder';
import type { BotRecord } from './bot-record';

/** -70 dBFS: far below quiet speech, and above a codec's idle noise. */
const MIN_SOUND_LEVEL = 0.0003;
const DEADLINE_RENEWAL_INTERVAL_MS = 60_000;

export interface CallOwner {
  readonly record: BotRecord;
  /** Held in memory only, until Zoom accepts or rejects the request for a stream. */
  accessToken: string | undefined;
  /** Never rejects. */
  updateRecord(changes: Partial<BotRecord>): Promise<void>;
  saveChunk(chunk: RecordingChunk): Promise<void>;
}

/** One attempt of a bot to attend its meeting. The platform client reports to it. */
export class Call {
  readonly bot: CallOwner;
  readonly clock: Clock;
  /** `suspended` means that the relay is shutting down, and that the bot will rejoin. */
  stopReason: EndReason | 'suspended' | undefined;

  private readonly controller = new AbortController();
  private encoder: AudioEncoder | undefined;
  private lastSoundMs = 0;
  private aloneSinceMs: number | undefined;

  constructor(bot: CallOwner, clock: Clock) {
    this.bot = bot;
    this.clock = clock;
  }

  get signal(): AbortSignal {
    return this.controller.signal;
  }

  reportAdmission(): void {
    const { record } = this.bot;
    if (record.state !== 'joining') return;
    const nowMs = getTimeMs(this.clock);
    this.lastSoundMs = nowMs;
    void this.bot.updateRecord({ state: 'in_call', admittedAtMs: record.admittedAtMs ?? nowMs });
  }

  /** `participantCount` includes the bot. */
  reportParticipantCount(participantCount: number): void {
    if (participantCount > 1) this.aloneSinceMs = undefined;
    else this.aloneSinceMs ??= getTimeMs(this.clock);
  }

  writeAudio(packet: AudioPacket): void {
    if (computeRootMeanSquare(packet.samples) >= MIN_SOUND_LEVEL) {
      this.lastSoundMs = getTimeMs(this.clock);
      // Sound proves that someone is present, whatever the page's participant count says.
      this.aloneSinceMs = undefined;
      if (!this.bot.record.hasSound) void this.bot.updateRecord({ hasSound: true });
    }
    if (!this.encoder) {
      this.encoder = new AudioEncoder(packet.sampleRate, (chunk) => this.bot.saveChunk(chunk));
      this.encoder.completion.catch(() => this.stopCall('relay_error'));
    }
    this.encoder.writePacket(packet);
  }

  enforceTimeouts(): void {
    const nowMs = getTimeMs(this.clock);
    const { state, admissionDeadlineMs, admittedAtMs = nowMs } = this.bot.record;
    if (state === 'joining' && nowMs >= admissionDeadlineMs) this.stopCall('not_admitted');
    if (state !== 'in_call' || this.stopReason) return;
    if (nowMs - admittedAtMs >= MAX_CALL_DURATION_MS) this.stopCall('max_duration');
    if (nowMs - (this.aloneSinceMs ?? nowMs) >= ALONE_TIMEOUT_MS) this.stopCall('alone');
    if (nowMs - this.lastSoundMs >= SILENCE_TIMEOUT_MS) this.stopCall('silent');

    const renewedDeadlineMs = nowMs + ADMISSION_TIMEOUT_MS;
    if (renewedDeadlineMs - admissionDeadlineMs >= DEADLINE_RENEWAL_INTERVAL_MS) {
      void this.bot.updateRecord({ admissionDeadlineMs: renewedDeadlineMs });
    }
  }

  /** Only the first reason is kept. */
  stopCall(reason: EndReason | 'suspended'): void {
    this.stopReason ??= reason;
    this.controller.abort();
  }

  async flushAudio(): Promise<void> {
    await this.encoder?.close();
  }
}
