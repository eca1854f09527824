import { expect, test } from 'vitest';

import { applyParticipantNames, sanitizeParticipantName } from './participant-names';

const SEGMENT = { startMs: 1_000, endMs: 5_000, speaker: 'Speaker 1' };

function findSpeaker(changeMs) {
  const turns = [
    { name: 'Dana', startMs: 0, endMs: changeMs },
    { name: 'Noor', startMs: changeMs, endMs: 9_000 },
  ];
  return applyParticipantNames([SEGMENT], turns)[0].speaker;
}

test('names the participant who spoke most of a segment', () => {
  expect(findSpeaker(1_500)).toBe('Noor');
});

test('names nobody if two participants share a segment equally', () => {
  expect(findSpeaker(3_000)).toBeNull();
});

test('keeps the labels if the platform reported no turns', () => {
  expect(applyParticipantNames([SEGMENT], [])).toEqual([SEGMENT]);
});

test.each([
  ["Anne-Marie O'Neill", "Anne-Marie O'Neill"],
  ['**Dana** | [Sales]', 'Dana Sales'],
  ['🎉', null],
])('the display name %j becomes %j', (displayName, expected) => {
  expect(sanitizeParticipantName(displayName)).toBe(expected);
});
