import { expect, test } from 'vitest';

import { startWithAnalysedConversation } from '../../../../test/support/analysed-conversation';
import { findSpeakerSample, listSpeakerNames } from './speaker-suggestions';
import { renameSpeaker } from './speakers';

const SEGMENTS = [
  { speaker: 'Speaker 1', startMs: 0, endMs: 500 },
  { speaker: 'Speaker 2', startMs: 500, endMs: 1_000 },
  { speaker: 'Speaker 1', startMs: 1_000, endMs: 6_000 },
];

test('a sample skips short segments', () => {
  expect(findSpeakerSample(SEGMENTS, 'Speaker 1')).toBe(SEGMENTS[2]);
});

test('a speaker with only short segments still has a sample', () => {
  expect(findSpeakerSample(SEGMENTS, 'Speaker 2')).toBe(SEGMENTS[1]);
});

test('suggested names exclude labels', async () => {
  const { services, id } = await startWithAnalysedConversation();

  await renameSpeaker(services, id, 'Speaker 1', 'Dana');

  expect(await listSpeakerNames(services)).toEqual(['Dana']);
});
