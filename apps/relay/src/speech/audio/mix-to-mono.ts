import type { PcmAudio } from './parse-wav';
import { SAMPLE_RATE } from './sample-format';

const INT16_SCALE = 32_768;
const BLOCK_SAMPLE_COUNT = SAMPLE_RATE / 4;

/** Channels are in opposite phase if their difference has this multiple of their sum's energy. */
const OPPOSITE_PHASE_ENERGY_RATIO = 4;

function hasOppositePhase(stereoBlock: Int16Array): boolean {
  let sumEnergy = 0;
  let differenceEnergy = 0;
  for (let index = 0; index < stereoBlock.length; index += 2) {
    const left = stereoBlock[index] ?? 0;
    const right = stereoBlock[index + 1] ?? 0;
    sumEnergy += (left + right) ** 2;
    differenceEnergy += (left - right) ** 2;
  }
  return differenceEnergy > OPPOSITE_PHASE_ENERGY_RATIO * sumEnergy;
}

/** Averages the channels, inverting the right one in blocks where the average would cancel. */
export function mixToMono({ channelCount, interleavedSamples }: PcmAudio): Float32Array {
  const samples = new Float32Array(interleavedSamples.length / channelCount);
  if (channelCount === 1) {
    for (let index = 0; index < samples.length; index++) {
      samples[index] = (interleavedSamples[index] ?? 0) / INT16_SCALE;
    }
    return samples;
  }

  for (let start = 0; start < samples.length; start += BLOCK_SAMPLE_COUNT) {
    const block = interleavedSamples.subarray(2 * start, 2 * (start + BLOCK_SAMPLE_COUNT));
    const rightSign = hasOppositePhase(block) ? -1 : 1;
    for (let index = 0; index < block.length / 2; index++) {
      const sum = (block[2 * index] ?? 0) + rightSign * (block[2 * index + 1] ?? 0);
      samples[start + index] = sum / 2 / INT16_SCALE;
    }
  }
  return samples;
}
