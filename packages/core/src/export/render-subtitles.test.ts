import { execFileSync } from 'node:child_process';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { renderSrt, renderVtt } from './render-subtitles';

const SEGMENT = { startMs: 3_661_005, endMs: 3_663_000, speaker: 'Dana', text: 'Hello there.' };

/** Returns each cue's text as ffmpeg decodes it. */
function decodeCueTexts(subtitles: string, format: string) {
  const output = execFileSync(
    'ffmpeg',
    ['-v', 'error', '-f', format, '-i', '-', '-f', 'ass', '-'],
    { input: subtitles, encoding: 'utf8' },
  );
  return [...output.matchAll(/^Dialogue: .*?,0,0,0,,(.*)/gm)].map((match) =>
    match[1].replaceAll('\u2060', ''),
  );
}

test('SRT names a speaker only when the speaker changes', () => {
  const timing = '01:01:01,005 --> 01:01:03,000';

  expect(renderSrt([SEGMENT, SEGMENT])).toBe(
    `1\n${timing}\nDana: Hello there.\n\n2\n${timing}\nHello there.\n\n`,
  );
});

test('VTT names the speaker in a voice tag', () => {
  expect(renderVtt([SEGMENT])).toBe(
    'WEBVTT\n\n01:01:01.005 --> 01:01:03.000\n<v Dana>Hello there.\n\n',
  );
});

test.each([
  ['srt', renderSrt],
  ['webvtt', renderVtt],
])('a player reads markup in %s as text', (format, renderSubtitles) => {
  const subtitles = renderSubtitles([
    { ...SEGMENT, speaker: null, text: '<b>会議</b> & a --> b\n\nend' },
  ]);

  expect(decodeCueTexts(subtitles, format)).toEqual(['<b>会議</b> & a --> b end']);
});

test('a long segment becomes consecutive cues', () => {
  const segment = { startMs: 0, endMs: 12_000, speaker: null, text: 'word '.repeat(24) };

  expect(renderSrt([segment]).match(/.* --> .*/g)).toEqual([
    '00:00:00,000 --> 00:00:05,950',
    '00:00:05,950 --> 00:00:12,000',
  ]);
});

test('SRT wraps a wide cue into two lines of similar length', () => {
  const text = 'We agreed to keep the current contract until March.';

  expect(renderSrt([{ ...SEGMENT, text }])).toContain(
    '\nDana: We agreed to keep the\ncurrent contract until March.\n',
  );
});

test('text without spaces is split into cues', () => {
  const text = '来週の会議で予算を決めます。'.repeat(6);

  expect(decodeCueTexts(renderVtt([{ ...SEGMENT, text }]), 'webvtt')).toEqual([
    text.slice(0, 42),
    text.slice(42),
  ]);
});

test('splitting into cues keeps every word in order', () => {
  fc.assert(
    fc.property(fc.lorem({ maxCount: 200 }), (text) => {
      const cues = renderSrt([{ ...SEGMENT, speaker: null, text }])
        .trim()
        .split('\n\n');

      expect(cues.flatMap((cue) => cue.split('\n').slice(2)).join(' ')).toBe(text);
    }),
    { seed: 1 },
  );
});
