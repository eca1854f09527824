import type { InsightKind } from '@saidso/contracts/analyse';
import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { EvidenceIndex } from './evidence-index';
import { verifyInsights } from './verify-drafts';

/** Drafts an insight from each line at `indices`. */
function mergeLines(kind: InsightKind, lines: string[], indices = [...lines.keys()]) {
  const request = createAnalyseRequest(lines);
  const drafts = request.segments.map(({ text }, segmentIndex) => ({
    kind,
    text,
    evidence: text,
    segmentIndex,
    suggested: false,
  }));
  return verifyInsights(
    indices.map((index) => drafts[index]),
    new EvidenceIndex(request.segments),
    request,
  ).map(({ insight }) => insight);
}

test.each([
  ['We decided to move the launch to March 14th.', "Let's move the launch to April 2nd."],
  ['The launch is on Monday.', 'The launch is on Friday.'],
  [
    "Let's hold the retreat at the lake house.",
    "Scratch that, we'll hold the retreat at the farm.",
  ],
  ['We will renew the lease.', 'We will not renew the lease.'],
  ["We'll use Postgres for the database.", "Actually, let's use SQLite for the database instead."],
])('"%s" is replaced by "%s"', (earlier, later) => {
  expect(mergeLines('decision', [earlier, later]).map(({ text }) => text)).toEqual([later]);
});

test.each([
  ['We decided to move the launch to March.', 'We decided to move the offsite to June.'],
  ['We will close the small Leeds sales office.', 'We will close the small York sales office.'],
  ['We decided on the launch.', 'We will hire an agency for the launch.'],
  ['We approve phase 1 of the project.', 'We approve phase 2 of the project.'],
  ['The workshop is on Tuesday.', 'The workshop is at 3.'],
  ['We close the shop on Monday.', 'We also close the shop on Friday.'],
])('"%s" stays beside "%s"', (earlier, later) => {
  expect(mergeLines('decision', [earlier, later])).toHaveLength(2);
});

test('a recap does not replace the more specific wording', () => {
  const lines = [
    'We decided to hire a designer in June.',
    'To recap, we agreed to hire a designer.',
  ];
  expect(mergeLines('decision', lines)).toMatchObject([{ text: lines[0] }]);
});

test('a change that names only a new date replaces the decision before it', () => {
  const insights = mergeLines('decision', [
    "We'll run the workshop on Tuesday.",
    "Actually, let's make it Thursday.",
  ]);
  expect(insights).toMatchObject([
    { text: "We'll run the workshop on Thursday.", evidence: "Actually, let's make it Thursday." },
  ]);
});

test('a retraction that names no subject makes the decision before it a suggestion', () => {
  const insights = mergeLines('decision', [
    "Let's use Postgres.",
    "Scratch that, we'll go with SQLite.",
  ]);
  expect(insights.map(({ suggested }) => suggested)).toEqual([true, false]);
});

test('a repeated follow-up keeps the deadline that was spoken first', () => {
  const insights = mergeLines('followup', [
    "Ben: I'll send the budget by Friday.",
    'Ana: Ben will send the budget.',
  ]);
  expect(insights).toMatchObject([{ owner: 'Ben', deadline: '2027-03-05' }]);
});

test('the same task for two owners stays two follow-ups', () => {
  expect(
    mergeLines('followup', ["Ben: I'll review the draft.", "Ana: I'll review the draft."]),
  ).toHaveLength(2);
});

test('a request by name and its acceptance by an unnamed speaker are one follow-up', () => {
  const insights = mergeLines('followup', [
    'Speaker 1: Ben, can you review the draft?',
    "Speaker 2: I'll review the draft.",
  ]);
  expect(insights).toMatchObject([{ owner: 'Ben' }]);
});

test.each([
  ['six', 'The rehearsal is Sunday at six.'],
  ['Monday', 'The rehearsal is Monday at four.'],
])('a change to "%s" replaces only that part of a date and time', (value, expected) => {
  const lines = ['The rehearsal is Sunday at four.', `Actually, make it ${value}.`];
  expect(mergeLines('decision', lines)).toMatchObject([{ text: expected }]);
});

test('a repeat that adds a step keeps it', () => {
  const lines = ['Change the booking system.', 'Change the booking system and email the users.'];
  expect(mergeLines('followup', lines)).toMatchObject([{ text: lines[1] }]);
});

test('a rescheduled follow-up has its last deadline', () => {
  const insights = mergeLines('followup', [
    "Ben: I'll send the budget by Friday.",
    "Ben: Actually, I'll send the budget on Monday.",
  ]);
  expect(insights).toMatchObject([{ deadline: '2027-03-08' }]);
});

test('a self-correction leaves the decision before it confident', () => {
  const [first] = mergeLines('decision', [
    "Let's use Postgres.",
    "We'll hold the party on Monday, scratch that, on Friday.",
  ]);
  expect(first.suggested).toBe(false);
});

test('the same words about "them", spoken far apart, are two follow-ups', () => {
  const lines = ["Ben: I'll call them.", 'Ana: And so on. '.repeat(30), "Ben: I'll call them."];
  expect(mergeLines('followup', lines, [0, 2])).toHaveLength(2);
});

test('a proposal that the next speaker refuses is only suggested', () => {
  const lines = ["Ana: Let's hire an agency.", "Ben: No, we can't afford that."];
  expect(mergeLines('decision', lines, [0])).toMatchObject([{ suggested: true }]);
});

test.each(["Let's hire an agency, any objections?", "So we're not hiring an agency."])(
  '"No" does not refuse "%s"',
  (text) => {
    const insights = mergeLines('decision', [`Ana: ${text}`, 'Ben: No.'], [0]);
    expect(insights).toMatchObject([{ suggested: false }]);
  },
);

test('a refused change leaves the decision as it was', () => {
  const lines = [
    'Ana: The workshop is on Tuesday.',
    "Ben: Actually, let's make it Thursday.",
    "Ana: No, I can't do that.",
  ];
  expect(mergeLines('decision', lines, [0, 1])[0].text).toBe('The workshop is on Tuesday.');
});

test('a task that quotes the one before it stays apart if it has another deadline', () => {
  const promise = 'The revised contract arrives tomorrow.';
  const lines = [`Ana: ${promise}`, `Ben: ${promise} We'll sign it within a week.`];
  expect(mergeLines('followup', lines)).toHaveLength(2);
});
