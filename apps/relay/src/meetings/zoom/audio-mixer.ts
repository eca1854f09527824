import { computeRootMeanSquare, SAMPLE_RATE } from '../../speech/audio/sample-format';
import type { AudioPacket } from '../bots/audio-encoder';
import type { AudioContent } from './rtms-protocol';

const FRAME_MS = 20;
const FRAME_SAMPLE_COUNT = (SAMPLE_RATE * FRAME_MS) / 1000;
const BYTES_PER_SAMPLE = 2;
const FRAME_BYTES = FRAME_SAMPLE_COUNT * BYTES_PER_SAMPLE;

/** How long a frame waits for other participants' packets. */
const BUFFER_FRAME_COUNT = 1_000 / FRAME_MS;
/** A smaller gap between a participant's timestamps is jitter, not a pause. */
const MAX_JITTER_FRAME_COUNT = 100 / FRAME_MS;
/** Zoom sends no packets while everyone is muted. A longer gap is shortened to this. */
const MAX_GAP_FRAME_COUNT = 5_000 / FRAME_MS;
/** -50 dBFS. A quieter frame is not attributed to its participant. */
const MIN_SPEECH_LEVEL = 0.003;

interface MixedFrame extends AudioPacket {
  speakerLevel: number;
}

/** Pads a short frame with silence. */
function decodeFrame(pcm: Buffer): Float32Array {
  const samples = new Float32Array(FRAME_SAMPLE_COUNT);
  for (let offset = 0; offset + BYTES_PER_SAMPLE <= pcm.length; offset += BYTES_PER_SAMPLE) {
    samples[offset / BYTES_PER_SAMPLE] = pcm.readInt16LE(offset) / 32_768;
  }
  return samples;
}

function createSilence(frameCount: number): AudioPacket {
  return { samples: new Float32Array(frameCount * FRAME_SAMPLE_COUNT), sampleRate: SAMPLE_RATE };
}

/** Mixes the participants' streams by timestamp, and names the loudest speaker of each frame. */
export class AudioMixer {
  private readonly writePacket: (packet: AudioPacket) => void;
  private readonly framesByIndex = new Map<number, MixedFrame>();
  private readonly nextIndexByUserId = new Map<number, number>();
  private outputIndex: number | undefined;

  constructor(writePacket: (packet: AudioPacket) => void) {
    this.writePacket = writePacket;
  }

  addPacket({ user_id: userId, user_name: name, timestamp, data }: AudioContent): void {
    const timestampIndex = Math.round(timestamp / FRAME_MS);
    const contiguousIndex = this.nextIndexByUserId.get(userId) ?? timestampIndex;
    const isAfterPause = timestampIndex - contiguousIndex > MAX_JITTER_FRAME_COUNT;
    // A packet that arrives too late is delayed instead of dropped.
    let index = Math.max(isAfterPause ? timestampIndex : contiguousIndex, this.outputIndex ?? 0);

    const pcm = Buffer.from(data, 'base64');
    for (let offset = 0; offset < pcm.length; offset += FRAME_BYTES) {
      this.mixFrame(index, decodeFrame(pcm.subarray(offset, offset + FRAME_BYTES)), name);
      index += 1;
    }
    this.nextIndexByUserId.set(userId, index);
    if (this.framesByIndex.size >= 2 * BUFFER_FRAME_COUNT) this.flushFrames(BUFFER_FRAME_COUNT);
  }

  /** Writes all but the newest `retainedCount` frames. */
  flushFrames(retainedCount = 0): void {
    const entries = [...this.framesByIndex].sort(([first], [second]) => first - second);
    for (const [index, frame] of entries.slice(0, entries.length - retainedCount)) {
      const gapFrameCount = Math.min(index - (this.outputIndex ?? index), MAX_GAP_FRAME_COUNT);
      if (gapFrameCount > 0) this.writePacket(createSilence(gapFrameCount));
      this.writePacket(frame);
      this.framesByIndex.delete(index);
      this.outputIndex = index + 1;
    }
  }

  private mixFrame(frameIndex: number, samples: Float32Array, name: string | undefined): void {
    const frame = this.framesByIndex.get(frameIndex) ?? {
      ...createSilence(1),
      speakerLevel: MIN_SPEECH_LEVEL,
    };
    this.framesByIndex.set(frameIndex, frame);
    for (let index = 0; index < FRAME_SAMPLE_COUNT; index++) {
      const sum = (frame.samples[index] ?? 0) + (samples[index] ?? 0);
      frame.samples[index] = Math.max(-1, Math.min(1, sum));
    }
    const level = computeRootMeanSquare(samples);
    if (level > frame.speakerLevel) {
      frame.speakerLevel = level;
      frame.speakerName = name;
    }
  }
}
