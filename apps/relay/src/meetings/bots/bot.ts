import { type BotStatus, type EndReason, isTerminalState } from '@saidso/contracts/bots';
import type { RecordingChunk } from '@saidso/contracts/bots-chunk';
import PQueue from 'p-queue';

import { type Clock, getTimeMs } from '../clock';
import { type ChunkEncryptor, createChunkEncryptor } from '../encryption';
import type { PlatformClient } from '../platform-client';
import type { BotRecord } from './bot-record';
import { Call, type CallOwner } from './call';
import type { Spool, StoredBot } from './spool';

const FINAL_CHUNK = { audio: new Uint8Array(), durationMs: 0, speakerTurns: [], isFinal: true };

export interface BotDependencies {
  clock: Clock;
  spool: Spool;
  logError: (error: unknown) => void;
}

function resolveEndReason(
  { state, admittedAtMs, hasSound }: BotRecord,
  reason: EndReason,
): EndReason {
  if (reason === 'revoked' || reason === 'cancelled') return reason;
  const hasFailedToRejoin =
    admittedAtMs !== undefined && (state === 'joining' || reason === 'missed');
  if (hasFailedToRejoin) return 'interrupted';
  return reason === 'ended' && !hasSound ? 'silent' : reason;
}

/** A bot's state machine. Each transition is saved to the spool. */
export class Bot implements CallOwner {
  record: BotRecord;
  accessToken: string | undefined;

  private readonly dependencies: BotDependencies;
  private readonly recordWrites = new PQueue({ concurrency: 1 });
  private readonly operations = new PQueue({ concurrency: 1 });
  private chunkCount: number;
  private encryptChunk: ChunkEncryptor | undefined;
  private call: Call | undefined;
  private isStopped = false;

  constructor({ record, chunkCount }: StoredBot, dependencies: BotDependencies) {
    this.record = record;
    this.chunkCount = chunkCount;
    this.dependencies = dependencies;
  }

  get isAttending(): boolean {
    return this.call !== undefined;
  }

  /** Also true for a bot whose call a restart interrupted. */
  get isDue(): boolean {
    const { endReason, joinAtMs, stream } = this.record;
    if (this.isAttending || this.isStopped || endReason) return false;
    return stream !== undefined || joinAtMs <= getTimeMs(this.dependencies.clock);
  }

  /** Only a Zoom bot uses a token, and only to ask for its stream. */
  get canUseToken(): boolean {
    const { platform, endReason, isStreamRequested, stream } = this.record;
    return platform === 'zoom' && !endReason && !isStreamRequested && !stream;
  }

  getStatus(): BotStatus {
    const { id, state, endReason, admittedAtMs } = this.record;
    return {
      id,
      state,
      endReason: endReason ?? null,
      admittedAt: admittedAtMs === undefined ? null : new Date(admittedAtMs).toISOString(),
      chunkCount: this.chunkCount,
      needsToken: state === 'joining' && this.canUseToken && !this.accessToken,
    };
  }

  /** A failed write is logged, and the next write includes its changes. */
  updateRecord(changes: Partial<BotRecord>): Promise<void> {
    const { spool, logError } = this.dependencies;
    this.record = { ...this.record, ...changes };
    return this.recordWrites.add(() => spool.saveRecord(this.record)).catch(logError);
  }

  async saveChunk(chunk: RecordingChunk): Promise<void> {
    // After a crash, a chunk is kept only if the saved record has `hasSound`.
    await this.recordWrites.onIdle();
    this.encryptChunk ??= createChunkEncryptor(this.record);
    const encryptedChunk = this.encryptChunk(chunk, this.chunkCount);
    await this.dependencies.spool.saveChunk(this.record.id, this.chunkCount, encryptedChunk);
    this.chunkCount += 1;
  }

  joinMeeting(platform: PlatformClient): void {
    const call = new Call(this, this.dependencies.clock);
    this.call = call;
    void this.updateRecord({ state: 'joining' });
    void this.runOperation(() => this.attendCall(platform, call));
  }

  enforceTimeouts(): void {
    this.call?.enforceTimeouts();
  }

  /** Leaves a finished bot unchanged, unless `reason` requires deleting its recording. */
  endBot(reason: EndReason): Promise<void> {
    this.isStopped = true;
    this.call?.stopCall(reason);
    return this.runOperation(async () => {
      if (!isTerminalState(this.record.state) || reason === 'revoked')
        await this.finalizeRecording(reason);
    });
  }

  /** Leaves the call and flushes its audio, but keeps the state from which a restart rejoins. */
  async suspendBot(): Promise<void> {
    this.isStopped = true;
    this.call?.stopCall('suspended');
    await this.operations.onIdle();
    await this.recordWrites.onIdle();
  }

  private runOperation(operation: () => Promise<void>): Promise<void> {
    return this.operations.add(operation).catch(this.dependencies.logError);
  }

  private async attendCall(platform: PlatformClient, call: Call): Promise<void> {
    const { logError } = this.dependencies;
    const platformReason = await platform.attendCall(call).catch((error: unknown): EndReason => {
      if (!call.signal.aborted) logError(error);
      return 'relay_error';
    });
    const reason = call.stopReason ?? platformReason;
    this.isStopped = true;
    this.call = undefined;
    await call.flushAudio().catch(logError);
    if (reason !== 'suspended') await this.finalizeRecording(reason);
  }

  private async finalizeRecording(reason: EndReason): Promise<void> {
    const { clock, spool } = this.dependencies;
    const { id, hasSound, endedAtMs = getTimeMs(clock) } = this.record;
    const endReason = resolveEndReason(this.record, reason);
    const isKept = hasSound && this.chunkCount > 0 && reason !== 'revoked';
    this.accessToken = undefined;
    await this.updateRecord({ state: 'processing', endReason, endedAtMs });
    if (isKept) {
      await this.saveChunk(FINAL_CHUNK);
    } else {
      this.chunkCount = 0;
      await spool.deleteChunks(id);
    }
    // Without this key, the relay cannot decrypt the chunks that it wrote.
    this.encryptChunk = undefined;
    await this.updateRecord({ state: isKept ? 'done' : 'failed' });
  }
}
