import * as fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';

import { resolveDeadline } from './resolve-deadline';

const WEDNESDAY = '2027-03-03';

afterEach(() => vi.unstubAllEnvs());

test.each([
  ['Send it by Friday.', '2027-03-05'],
  ['Send it by Wednesday.', '2027-03-10'],
  ['Send it by, uh, Monday.', '2027-03-08'],
  ['I will call tomorrow morning.', '2027-03-04'],
  ['I will call this afternoon.', '2027-03-03'],
  ['I will call tonight.', '2027-03-03'],
  ['Have it ready by 9 a.m.', '2027-03-03'],
  ['Have it ready next Tuesday.', '2027-03-09'],
  ['Reply within two weeks.', '2027-03-17'],
  ['File it by March fourteenth.', '2027-03-14'],
  ['File it by May the third.', '2027-05-03'],
  ['File it by the third of May.', '2027-05-03'],
  ['File it by January 10th.', '2028-01-10'],
  ['Pay by the 15th.', '2027-03-15'],
  ['Pay by the first.', '2027-04-01'],
  ['Pay by the twenty-eighth at the latest.', '2027-03-28'],
  ['Pay by Friday the 19th.', '2027-03-19'],
  ['Finish by end of day.', '2027-03-03'],
  ['Finish by end of day Thursday.', '2027-03-04'],
  ['Finish it this week.', '2027-03-05'],
  ['Finish by the end of next week.', '2027-03-12'],
  ['Finish by the end of the month.', '2027-03-31'],
  ['Finish by the end of April.', '2027-04-30'],
  ['They get one week of credit, so call them today.', '2027-03-03'],
  ["Send Monday's notes by Thursday.", '2027-03-04'],
  ['Book the room for Tuesday by tomorrow.', '2027-03-04'],
  ["Print it before Monday's meeting.", '2027-03-08'],
  ["Raise it at Monday's meeting.", '2027-03-08'],
  ['Finish it next week.', '2027-03-12'],
  ['Finish it early next week.', '2027-03-09'],
  ['Finish it by Tuesday of next week.', '2027-03-09'],
  ['Finish it by Friday week.', '2027-03-12'],
  ['Bring it a week from Monday.', '2027-03-15'],
  ['Write today and ask for a price by Friday.', '2027-03-03'],
  ['Finish it by the start of next week.', '2027-03-08'],
  ['Finish it by month end.', '2027-03-31'],
  ['Finish it by midnight.', '2027-03-03'],
  ['Pay on Friday the 12th of March.', '2027-03-12'],
  ['Reply within three business days.', '2027-03-08'],
  ["I'll call them in the morning.", '2027-03-04'],
  ["I'll read it over the weekend.", '2027-03-06'],
  ["I'll go tomorrow or, no, Friday.", '2027-03-05'],
  ["They need it by Friday, so I'll send it tomorrow.", '2027-03-04'],
  ["I'm away tomorrow, so call them on Monday.", '2027-03-08'],
  ["it has to go out by the 15th i'll own it", '2027-03-15'],
])('"%s" is due on %s', (text, expected) => {
  expect(resolveDeadline(text, { recordingDate: WEDNESDAY })).toBe(expected);
});

test.each([
  'I will send the deck.',
  'I may send the March invoice.',
  'Send the notes from last Friday.',
  "Send Monday's notes.",
  "Send yesterday's figures.",
  'Run the trial for two weeks.',
  'Set up the thirty day pilot.',
  'Book two days off.',
  'Send a 30 minute invite.',
  'Put it on the second page.',
  'Cut the price by 10.',
  'Cut the budget by 5 percent.',
  'Order more sun cream.',
  'Order the 3/4 inch plywood.',
  'Fix the Friday report.',
  "We're moving the demo to Thursday, so I'll tell the client.",
  "I'll send the file that we discussed on Monday.",
  "It was due by March 1st, so I'll chase it.",
  'At the end of the day, someone has to call them.',
])('"%s" has no deadline', (text) => {
  expect(resolveDeadline(text, { recordingDate: WEDNESDAY })).toBeNull();
});

test.each([
  ['es', 'Lo envío el viernes.'],
  ['de', 'Ich schicke es bis Freitag.'],
  ['fr', "Je l'envoie vendredi."],
])('resolves a weekday in language %s', (language, text) => {
  expect(resolveDeadline(text, { recordingDate: WEDNESDAY, language })).toBe('2027-03-05');
});

test('gives no deadline in a language without a date parser', () => {
  expect(
    resolveDeadline('Perjantaihin mennessä.', { recordingDate: WEDNESDAY, language: 'fi' }),
  ).toBeNull();
});

test.each(['Pacific/Kiritimati', 'America/Los_Angeles', 'Asia/Bangkok'])(
  'gives the same date on a relay in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    // Los Angeles changes its clocks during this night.
    expect(resolveDeadline('by tomorrow', { recordingDate: '2027-03-13' })).toBe('2027-03-14');
  },
);

test('never gives a date before the recording', () => {
  const words = fc.constantFrom(
    ...'by the end of last next 31st first Friday May week ago 2 in 9999 years'.split(' '),
  );
  fc.assert(
    fc.property(fc.array(words), (phrase) => {
      const deadline = resolveDeadline(phrase.join(' '), { recordingDate: WEDNESDAY });
      return deadline === null || (/^\d{4}-\d\d-\d\d$/.test(deadline) && deadline >= WEDNESDAY);
    }),
    { seed: 1, numRuns: 300 },
  );
});
