import { SAMPLE_RATE } from './sample-format';

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const FORMAT_CHUNK_BYTES = 16;
const PCM_FORMAT_TAG = 1;

export interface PcmAudio {
  channelCount: number;
  interleavedSamples: Int16Array;
}

function findChunk(file: Buffer, chunkId: string): Buffer | undefined {
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= file.length) {
    const size = file.readUInt32LE(offset + 4);
    const start = offset + CHUNK_HEADER_BYTES;
    if (file.toString('latin1', offset, offset + 4) === chunkId) {
      return file.subarray(start, start + size);
    }
    offset = start + size + (size % 2);
  }
  return undefined;
}

/** Parses 16 kHz, 16-bit, mono or stereo WAV. Returns `undefined` for every other content. */
export function parseWav(file: Buffer): PcmAudio | undefined {
  if (file.toString('latin1', 0, 4) !== 'RIFF') return undefined;
  const format = findChunk(file, 'fmt ');
  const data = findChunk(file, 'data');
  if (!format || format.length < FORMAT_CHUNK_BYTES || !data) return undefined;

  const channelCount = format.readUInt16LE(2);
  const isSupported =
    format.readUInt16LE(0) === PCM_FORMAT_TAG &&
    (channelCount === 1 || channelCount === 2) &&
    format.readUInt32LE(4) === SAMPLE_RATE &&
    format.readUInt16LE(14) === 16;
  const sampleCount = Math.floor(data.length / 2 / channelCount) * channelCount;
  if (!isSupported || sampleCount === 0) return undefined;

  const interleavedSamples = new Int16Array(sampleCount);
  data.copy(new Uint8Array(interleavedSamples.buffer));
  return { channelCount, interleavedSamples };
}
