import { SAMPLE_RATE } from '../../../speech/audio/sample-format';

export const FFT_SIZE = 400;
export const BIN_COUNT = FFT_SIZE / 2 + 1;
export const MEL_BAND_COUNT = 40;

// Slaney's mel scale, which is librosa's default, is linear below 1 kHz and logarithmic above.
const BREAK_HERTZ = 1000;
const BREAK_MEL = 15;
const LOG_STEP = Math.log(6.4) / 27;
const NYQUIST_MEL = BREAK_MEL + Math.log(SAMPLE_RATE / 2 / BREAK_HERTZ) / LOG_STEP;

function getBandEdgeHertz(edgeIndex: number): number {
  const mel = (edgeIndex * NYQUIST_MEL) / (MEL_BAND_COUNT + 1);
  return BREAK_HERTZ * (mel < BREAK_MEL ? mel / BREAK_MEL : Math.exp(LOG_STEP * (mel - BREAK_MEL)));
}

/** Returns the Hann-windowed DFT as `[2 * BIN_COUNT, FFT_SIZE]`: cosine rows, then sine rows. */
export function createFourierKernels(): Float32Array {
  return new Float32Array(2 * BIN_COUNT * FFT_SIZE).map((_, index) => {
    const row = Math.floor(index / FFT_SIZE);
    const phase = (2 * Math.PI * (index % FFT_SIZE)) / FFT_SIZE;
    const wave = row < BIN_COUNT ? Math.cos(phase * row) : Math.sin(phase * (row - BIN_COUNT));
    return (wave * (1 - Math.cos(phase))) / 2;
  });
}

/** Returns `[2 * BIN_COUNT, MEL_BAND_COUNT]`, which maps squared DFT outputs to band power. */
export function createMelFilters(): Float32Array {
  return new Float32Array(2 * BIN_COUNT * MEL_BAND_COUNT).map((_, index) => {
    const bin = Math.floor(index / MEL_BAND_COUNT) % BIN_COUNT;
    const band = index % MEL_BAND_COUNT;
    const hertz = (bin * SAMPLE_RATE) / FFT_SIZE;
    const lower = getBandEdgeHertz(band);
    const center = getBandEdgeHertz(band + 1);
    const upper = getBandEdgeHertz(band + 2);
    const height = Math.min((hertz - lower) / (center - lower), (upper - hertz) / (upper - center));
    return (Math.max(0, height) * 2) / (upper - lower);
  });
}
