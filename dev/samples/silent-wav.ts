import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Output,
  WavOutputFormat,
} from 'mediabunny';

const SAMPLE_RATE = 8_000;
const BYTES_PER_SAMPLE = 2;

export async function createSilentWav(durationSeconds: number): Promise<Uint8Array> {
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const track = new EncodedAudioPacketSource('pcm-s16');
  output.addAudioTrack(track);
  await output.start();
  const samples = new Uint8Array(durationSeconds * SAMPLE_RATE * BYTES_PER_SAMPLE);
  await track.add(new EncodedPacket(samples, 'key', 0, durationSeconds), {
    decoderConfig: { codec: 'pcm-s16', numberOfChannels: 1, sampleRate: SAMPLE_RATE },
  });
  await output.finalize();
  return new Uint8Array(output.target.buffer ?? new ArrayBuffer(0));
}
