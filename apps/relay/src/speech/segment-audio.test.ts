import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { convertSecondsToFrames, FRAME_SAMPLE_COUNT } from './audio/sample-format';
import { segmentAudio } from './segment-audio';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 50 };
const LIVE_INTERVAL_FRAMES = convertSecondsToFrames(0.5);

/** Speech probabilities: utterances of up to 30 s, each followed by a gap of up to 3 s. */
const recordings = fc
  .array(fc.tuple(fc.integer({ min: 5, max: 900 }), fc.integer({ min: 1, max: 90 })), {
    minLength: 1,
    maxLength: 8,
  })
  .map((utterances) =>
    Float32Array.from(
      utterances.flatMap(([speechFrames, gapFrames]) => [
        ...Array(speechFrames).fill(1),
        ...Array(gapFrames).fill(0),
      ]),
    ),
  );

function segmentChunk(probabilities, query) {
  const fakeVoiceEngine = {
    detectVoiceActivity: async () => probabilities,
    embedVoices: async (phrases) => phrases.map(() => Float32Array.of(1)),
  };
  const samples = new Float32Array(probabilities.length * FRAME_SAMPLE_COUNT);
  return segmentAudio(fakeVoiceEngine, samples, { knownSpeakers: [], ...query });
}

/** Returns the distinct numbers of windows in which the speech frames appear. */
function listCoverageCounts(recording, windows) {
  const speechFrames = [...recording.keys()].filter((frame) => recording[frame] === 1);
  const counts = speechFrames.map(
    (frame) => windows.filter(({ start, end }) => start <= frame && frame < end).length,
  );
  return [...new Set(counts)];
}

function offsetWindows(windows, offset) {
  return windows.map(({ start, end }) => ({ start: offset + start, end: offset + end }));
}

async function segmentFile(recording, chunkFrames) {
  const windows = [];
  for (let offset = 0; offset < recording.length;) {
    const end = offset + chunkFrames;
    const chunk = await segmentChunk(recording.subarray(offset, end), {
      continues: end < recording.length,
    });
    windows.push(...offsetWindows(chunk.windows, offset));
    offset += chunk.finalizedFrame;
  }
  return windows;
}

async function segmentLive(speech) {
  const recording = Float32Array.of(...speech, ...new Float32Array(3 * LIVE_INTERVAL_FRAMES));
  const windows = [];
  let maxTailFrames = 0;
  let offset = 0;
  for (let end = LIVE_INTERVAL_FRAMES; end <= recording.length; end += LIVE_INTERVAL_FRAMES) {
    const chunk = await segmentChunk(recording.subarray(offset, end), { live: true });
    windows.push(...offsetWindows(chunk.windows, offset));
    maxTailFrames = Math.max(maxTailFrames, end - offset);
    offset += chunk.finalizedFrame;
  }
  return { windows, maxTailFrames };
}

test('file chunks cover each speech frame exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(
      recordings,
      fc.integer({ min: 150, max: 2000 }),
      async (recording, chunkFrames) => {
        expect(listCoverageCounts(recording, await segmentFile(recording, chunkFrames))).toEqual([
          1,
        ]);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('a file chunk of any length advances', async () => {
  await fc.assert(
    fc.asyncProperty(
      recordings,
      fc.integer({ min: 1, max: 600 }),
      async (recording, chunkFrames) => {
        const chunk = await segmentChunk(recording.subarray(0, chunkFrames), { continues: true });

        expect(chunk.finalizedFrame).toBeGreaterThan(0);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('live chunks cover each speech frame exactly once', async () => {
  await fc.assert(
    fc.asyncProperty(recordings, async (recording) => {
      expect(listCoverageCounts(recording, (await segmentLive(recording)).windows)).toEqual([1]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('the live tail stays under 8 s, even without pauses', async () => {
  await fc.assert(
    fc.asyncProperty(recordings, async (recording) => {
      expect((await segmentLive(recording)).maxTailFrames).toBeLessThan(convertSecondsToFrames(8));
    }),
    PROPERTY_OPTIONS,
  );
});
