import { type ChildProcessByStdio, spawn } from 'node:child_process';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { finished } from 'node:stream/promises';

import type { RecordingChunk, SpeakerTurn } from '@saidso/contracts/bots-chunk';

import { createChildEnvironment } from '../../child-environment';
import { SAMPLE_RATE } from '../../speech/audio/sample-format';

const ADTS_HEADER_BYTES = 7;
const AAC_FRAME_MS = (1024 * 1000) / SAMPLE_RATE;

/** About 10 s, which is the most that a crash can lose. */
const FRAMES_PER_CHUNK = 156;

/** A shorter pause does not end a speaker's turn. */
const MAX_TURN_GAP_MS = 1_000;

export interface AudioPacket {
  /** Mono, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
  speakerName?: string;
}

/** A pipe can split a frame between two reads, and a chunk must hold whole frames. */
async function* readAdtsFrames(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  let pending = Buffer.alloc(0);
  for await (const data of stream) {
    pending = Buffer.concat([pending, data]);
    while (pending.length >= ADTS_HEADER_BYTES) {
      const frameLength = (pending.readUIntBE(3, 3) >> 5) & 0x1fff;
      if (frameLength > pending.length) break;
      yield pending.subarray(0, frameLength);
      pending = pending.subarray(frameLength);
    }
  }
}

/** Encodes a call as AAC through ffmpeg's pipes, so that no plaintext reaches the disk. */
export class AudioEncoder {
  /** Resolves once the last chunk is saved. Rejects if ffmpeg or `saveChunk` fails. */
  readonly completion: Promise<void>;

  private readonly ffmpeg: ChildProcessByStdio<Writable, Readable, null>;
  private readonly turns: SpeakerTurn[] = [];
  private inputMs = 0;
  private outputMs = 0;

  constructor(sampleRate: number, saveChunk: (chunk: RecordingChunk) => Promise<void>) {
    const ffmpegArguments = [
      ['-probesize', '32', '-f', 'f32le', '-ar', String(sampleRate), '-ac', '1', '-i', 'pipe:0'],
      ['-ar', String(SAMPLE_RATE), '-c:a', 'aac', '-aac_coder', 'fast', '-b:a', '48k'],
      ['-flush_packets', '1', '-f', 'adts', 'pipe:1'],
    ].flat();
    // Its own process group keeps Ctrl-C from killing it before the relay has flushed it.
    this.ffmpeg = spawn('ffmpeg', ffmpegArguments, {
      stdio: ['pipe', 'pipe', 'ignore'],
      env: createChildEnvironment(),
      detached: true,
    });
    this.completion = Promise.all([
      this.saveChunks(saveChunk),
      finished(this.ffmpeg.stdin),
      once(this.ffmpeg, 'close'),
    ]).then(() => {});
  }

  writePacket({ samples, sampleRate, speakerName }: AudioPacket): void {
    const startMs = this.inputMs;
    this.inputMs += (samples.length * 1000) / sampleRate;
    this.ffmpeg.stdin.write(new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength));
    if (!speakerName) return;
    const lastTurn = this.turns.at(-1);
    if (lastTurn?.name === speakerName && startMs - lastTurn.endMs < MAX_TURN_GAP_MS) {
      lastTurn.endMs = this.inputMs;
    } else {
      this.turns.push({ name: speakerName, startMs, endMs: this.inputMs });
    }
  }

  close(): Promise<void> {
    this.ffmpeg.stdin.end();
    return this.completion;
  }

  private async saveChunks(saveChunk: (chunk: RecordingChunk) => Promise<void>): Promise<void> {
    const frames: Buffer[] = [];
    for await (const frame of readAdtsFrames(this.ffmpeg.stdout)) {
      frames.push(frame);
      if (frames.length === FRAMES_PER_CHUNK) await saveChunk(this.createChunk(frames.splice(0)));
    }
    if (frames.length > 0) await saveChunk(this.createChunk(frames));
  }

  private createChunk(frames: Buffer[]): RecordingChunk {
    const durationMs = frames.length * AAC_FRAME_MS;
    const speakerTurns = this.turns.splice(0).map(({ name, startMs, endMs }) => ({
      name,
      startMs: Math.round(startMs - this.outputMs),
      endMs: Math.round(endMs - this.outputMs),
    }));
    this.outputMs += durationMs;
    return { audio: Buffer.concat(frames), durationMs, speakerTurns, isFinal: false };
  }
}
