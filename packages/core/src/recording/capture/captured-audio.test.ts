import { audioSplitter } from '@saidso/adapters/audio/audio-splitter';
import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createByteSource } from '../../../../../dev/samples/create-byte-source';
import { createCaptureSignal } from '../../../../../test/support/device/capture-signals';
import { createScopedTestDevice } from '../../../../../test/support/test-services';
import { CapturedAudio } from './captured-audio';

const PCM = Uint8Array.from({ length: 200_000 }, (_, index) => (index * index) % 251);

describe.each([
  { format: 'wav', frameMs: 1, headerBytes: 44 },
  { format: 'aac', frameMs: 64, headerBytes: 0 },
] as const)('$format', ({ format, frameMs, headerBytes }) => {
  const signal = createCaptureSignal(format, PCM);

  async function openParts(parts: Uint8Array[][]) {
    const device = createScopedTestDevice();
    device.microphone.signal = signal;
    const audio = new CapturedAudio(device);
    for (const [index, blocks] of parts.entries()) {
      await device.fileSystem.appendBytes(`parts/${index}`, Buffer.concat(blocks));
      audio.addPart(`parts/${index}`);
    }
    return { audio, device, ...(await audio.scanParts()) };
  }

  test('a chunk holds the frames of its range, wherever the part boundary is', async () => {
    const offsetMs = fc.nat(6_000);
    await fc.assert(
      fc.asyncProperty(offsetMs, offsetMs, offsetMs, async (boundaryMs, startMs, lengthMs) => {
        const { audio } = await openParts([
          [signal.header, signal.readBytes(0, boundaryMs)],
          [signal.header, signal.readBytes(boundaryMs, 6_000)],
        ]);

        const chunk = await audio.readChunk(startMs, startMs + lengthMs);

        const expectedBytes = signal.readBytes(chunk.startMs, Math.min(startMs + lengthMs, 6_000));
        expect(chunk.startMs).toBeLessThanOrEqual(startMs);
        expect(Buffer.compare(chunk.bytes.subarray(headerBytes), expectedBytes)).toBe(0);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('a file that grows by arbitrary byte counts is indexed completely', async () => {
    const file = Buffer.concat([signal.header, signal.readBytes(0, 1_280)]);
    await fc.assert(
      fc.asyncProperty(fc.array(fc.nat(3_000)), async (writeSizes) => {
        const { audio, device } = await openParts([[]]);
        let offset = 0;
        for (const writeSize of [...writeSizes, file.length]) {
          await audio.scanParts();
          await device.fileSystem.appendBytes('parts/0', file.subarray(offset, offset + writeSize));
          offset += writeSize;
        }

        expect((await audio.scanParts()).durationMs).toBe(1_280);
      }),
      { seed: 1, numRuns: 40 },
    );
  });

  test('the seek points equal those that an import would find', async () => {
    const { audio } = await openParts([
      [signal.header, signal.readBytes(0, 70_000)],
      [signal.header, signal.readBytes(70_000, 130_000)],
    ]);
    const { bytes } = await audio.readChunk(0, Infinity);

    const { seekPoints } = await audioSplitter.inspectAudio(createByteSource(bytes));

    expect(audio.listSeekPoints()).toEqual(
      seekPoints.map((point) => ({ ...point, timeMs: Math.round(point.timeMs) })),
    );
  });

  test('a file that ends inside a frame loses only that frame', async () => {
    const { durationMs } = await openParts([
      [signal.header, signal.readBytes(0, 64_000).subarray(0, -3)],
    ]);

    expect(durationMs).toBe(64_000 - frameMs);
  });

  test('a part that ends inside its header is empty', async () => {
    const { durationMs } = await openParts([[signal.header.subarray(0, 100)]]);

    expect(durationMs).toBe(0);
  });

  test('the frames after a zeroed block are kept', async () => {
    const { durationMs } = await openParts([
      [signal.header, signal.readBytes(0, 640), new Uint8Array(4096), signal.readBytes(640, 1_280)],
    ]);

    expect(durationMs).toBeGreaterThanOrEqual(1_280);
  });
});
