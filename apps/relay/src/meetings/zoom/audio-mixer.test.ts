import { array, assert, integer, property, tuple } from 'fast-check';
import { expect, test } from 'vitest';

import { AudioMixer } from './audio-mixer';

/** Each input is a packet of 320 equal samples: `[userId, timestamp, sampleValue]`. */
function mixPackets(inputs) {
  const packets = [];
  const mixer = new AudioMixer((packet) => packets.push(packet));
  for (const [userId, timestamp, value] of inputs) {
    const data = Buffer.from(new Int16Array(320).fill(value).buffer).toString('base64');
    mixer.addPacket({ user_id: userId, user_name: `User ${userId}`, timestamp, data });
  }
  mixer.flushFrames();
  return packets;
}

function listSamples(packets) {
  return packets.flatMap(({ samples }) => [...samples]);
}

test('sums simultaneous packets', () => {
  const packets = mixPackets([
    [1, 1_000, 8_192],
    [2, 1_000, 8_192],
  ]);

  expect(listSamples(packets)).toEqual(Array(320).fill(0.5));
});

test('names the louder of two simultaneous speakers', () => {
  const [packet] = mixPackets([
    [1, 1_000, 9_000],
    [2, 1_000, 500],
  ]);

  expect(packet.speakerName).toBe('User 1');
});

test.each([
  ['ignores jitter', 1_055, 40],
  ['fills a pause with silence', 2_000, 1_020],
  ['shortens a long pause to 5 s', 600_000, 5_040],
])('%s', (_, secondTimestamp, expectedMs) => {
  const packets = mixPackets([
    [1, 1_000, 100],
    [1, secondTimestamp, 100],
  ]);

  expect(listSamples(packets)).toHaveLength(expectedMs * 16);
});

test('loses no packet, in any order of arrival', () => {
  const input = tuple(
    integer({ min: 1, max: 3 }),
    integer({ min: 0, max: 4_000 }),
    integer({ min: 1, max: 100 }),
  );
  assert(
    property(array(input, { maxLength: 300, size: 'max' }), (inputs) => {
      const outputSum = listSamples(mixPackets(inputs)).reduce(
        (sum, sample) => sum + sample * 32_768,
        0,
      );
      expect(outputSum).toBe(inputs.reduce((sum, [, , value]) => sum + value * 320, 0));
    }),
    { seed: 1, numRuns: 20 },
  );
});
