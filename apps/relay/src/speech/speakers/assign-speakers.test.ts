import { expect, test } from 'vitest';

import { VOICE_EMBEDDING_SIZE } from '../../engines/speech/speech-engine';
import { assignSpeakers, MAX_SPEAKER_COUNT } from './assign-speakers';
import { decodeSpeakerState, encodeSpeakerState } from './speaker-state';

/** Returns a phrase of 2.2 s for each voice number. Different numbers are orthogonal voices. */
function createPhrases(voiceNumbers) {
  return voiceNumbers.map((voiceNumber, index) => ({
    start: index * 100,
    end: index * 100 + 70,
    embedding: new Float32Array(VOICE_EMBEDDING_SIZE).fill(1, voiceNumber, voiceNumber + 1),
  }));
}

test('numbers speakers in the order in which they first speak', () => {
  expect(assignSpeakers(createPhrases([7, 3, 7, 5, 3]), []).speakerIndexes).toEqual([
    0, 1, 0, 2, 1,
  ]);
});

test('holds indexes across chunks through the encoded state', () => {
  const state = encodeSpeakerState(assignSpeakers(createPhrases([7, 3]), []).speakers);

  const { speakerIndexes } = assignSpeakers(createPhrases([5, 3, 7]), decodeSpeakerState(state));

  expect(speakerIndexes).toEqual([2, 1, 0]);
});

test('keeps known speakers through a chunk without speech', () => {
  const { speakers } = assignSpeakers(createPhrases([7, 3]), []);

  expect(assignSpeakers([], speakers).speakers).toEqual(speakers);
});

test('does not create a speaker from one second of sound', () => {
  const [first, second] = createPhrases([7, 3]);

  expect(assignSpeakers([first, { ...second, end: second.start + 31 }], []).speakerIndexes).toEqual(
    [0, 0],
  );
});

test('creates a speaker from a few seconds of a distinct voice beside a long monologue', () => {
  const phrases = createPhrases([3, 3, ...Array(60).fill(7)]);

  expect(assignSpeakers(phrases, []).speakers).toHaveLength(2);
});

test('does not create a speaker from a few seconds of a similar voice beside a long monologue', () => {
  const phrases = createPhrases([3, 3, ...Array(60).fill(7)]);
  for (const { embedding } of phrases.slice(0, 2)) embedding.fill(0.8, 3, 4).fill(0.6, 7, 8);

  expect(assignSpeakers(phrases, []).speakers).toHaveLength(1);
});

test('limits the number of speakers', () => {
  let speakers = [];
  for (let voiceNumber = 0; voiceNumber <= MAX_SPEAKER_COUNT; voiceNumber++) {
    ({ speakers } = assignSpeakers(createPhrases([voiceNumber]), speakers));
  }

  expect(speakers).toHaveLength(MAX_SPEAKER_COUNT);
});

test('rejects a malformed speaker state', () => {
  expect(() => decodeSpeakerState('malformed')).toThrow('X-Speaker-State');
});
