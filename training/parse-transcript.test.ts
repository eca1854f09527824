import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseTranscript } from './parse-transcript';

function createVtt(cues: string[]) {
  return `WEBVTT\n\n${cues.map((cue, index) => `${index}\n00:01.000 --> 00:02.000\n${cue}\n`).join('\n')}`;
}

test('joins a sentence that spans cues', () => {
  expect(parseTranscript(createVtt(['Ana: We ship', 'Ana: today. Any questions?']), 'vtt')).toEqual(
    [
      { speaker: 'Ana', text: 'We ship today.' },
      { speaker: 'Ana', text: 'Any questions?' },
    ],
  );
});

test("drops a Markdown transcript's notes", () => {
  expect(parseTranscript(String.raw`**Ana:** \[laughs\] Yes.`, 'md')).toEqual([
    { speaker: 'Ana', text: 'Yes.' },
  ]);
});

test('keeps every word with its speaker', () => {
  const cue = fc.tuple(fc.constantFrom('Ana', 'Ben'), fc.constantFrom('we', 'ship.', 'why?', '42'));
  fc.assert(
    fc.property(fc.array(cue), (cues) => {
      const utterances = parseTranscript(createVtt(cues.map((parts) => parts.join(': '))), 'vtt');
      const words = utterances.flatMap(({ speaker, text }) =>
        text.split(' ').map((word) => [speaker, word]),
      );
      expect(words).toEqual(cues);
    }),
    { seed: 1 },
  );
});
