import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { resolveRecordingTime } from './recording-time';

const NOW = new Date('2030-03-06T10:00');

test.each([
  ['20300301_143005.m4a', '2030-03-01T14:30'],
  ['REC20300301143005.wav', '2030-03-01T14:30'],
  ['2030_03_01_14_30_05.mp3', '2030-03-01T14:30'],
  ['300301_1430.mp3', '2030-03-01T14:30'],
  ['Voice 300301_143005.m4a', '2030-03-01T14:30'],
  ['GMT20300301-143005_Recording.m4a', '2030-03-01T14:30Z'],
  ['WhatsApp Audio 2030-03-01 at 14.30.05.ogg', '2030-03-01T14:30'],
  ['WhatsApp Audio 2030-03-01 at 2.30.05 PM.ogg', '2030-03-01T14:30'],
  ['WhatsApp Audio 2030-03-01 at 12.30.05 AM.ogg', '2030-03-01T00:30'],
  ['AUD-20300301-WA0001.m4a', '2030-03-01T12:00'],
  ['2030-03-01 Interview.mp3', '2030-03-01T12:00'],
  ['Interview 2030-03-01.mp3', '2030-03-01T12:00'],
])('%s was recorded at %s', (fileName, expected) => {
  expect(resolveRecordingTime(fileName, [], NOW)).toEqual(new Date(expected));
});

test.each([
  'Budget 2027.mp3',
  'Review of the 2029-11-02 outage.mp3',
  'Ticket 202911027.mp3',
  '01-03-2030.mp3',
  '2030-02-31.mp3',
  '2030-03-06.mp3',
  '2030-03-07.mp3',
  '20150101_000312.wav',
])('%s is dated now', (fileName) => {
  expect(resolveRecordingTime(fileName, [], NOW)).toEqual(NOW);
});

test("the name's day wins over that of a later export", () => {
  const time = resolveRecordingTime('2030-03-01 Call.m4a', ['2030-03-04T09:00'], NOW);

  expect(time).toEqual(new Date('2030-03-01T12:00'));
});

test("metadata adds the time to the name's day", () => {
  const time = resolveRecordingTime('2030-03-01 Call.m4a', ['2030-03-01T09:00'], NOW);

  expect(time).toEqual(new Date('2030-03-01T09:00'));
});

test('an implausible timestamp gives way to the next', () => {
  const time = resolveRecordingTime('Call.m4a', ['1970-01-05T09:00', '2030-03-01T09:00'], NOW);

  expect(time).toEqual(new Date('2030-03-01T09:00'));
});

test('any name gives a valid time that is not in the future', () => {
  const names = fc.stringMatching(/^(GMT)?20[23]\d[01]\d[0-3]\d([-_ ]\d\d[.]?\d\d( PM)?)?$/);
  fc.assert(
    fc.property(names, (name) => {
      expect(resolveRecordingTime(name, [], NOW).getTime()).toBeLessThanOrEqual(NOW.getTime());
    }),
    { seed: 1, numRuns: 500 },
  );
});
