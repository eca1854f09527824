import { expect, test } from 'vitest';

import { createAnalyseRequest } from '../../../../../test/support/analyse-request';
import { EvidenceIndex } from './evidence-index';
import { resolveOwner } from './resolve-owner';

/** The first line is the follow-up. */
function findOwner(lines: string[], ownerHint: string | null = null) {
  const { segments } = createAnalyseRequest(lines);
  return resolveOwner(new EvidenceIndex(segments).findEvidence(segments[0].text, 0)!, ownerHint);
}

test.each([
  ["I'll do it.", 'Speaker 1'],
  ["okay um i'm gonna call the bank", 'Speaker 1'],
  ['Let me check with legal.', 'Speaker 1'],
  ['Leave the application with me.', 'Speaker 1'],
  ["Dana, I'll send you the deck.", 'Speaker 1'],
  ["I'll ask whether Dana can come.", 'Speaker 1'],
  ["You'll have the contract from me by noon.", 'Speaker 1'],
  ['Dana will send the budget.', 'Dana'],
  ["So Mark's going to book the room.", 'Mark'],
  ['Tomorrow Dana will send the budget.', 'Dana'],
  ['Dr. Okafor needs to sign it.', 'Dr. Okafor'],
  ['Priya, can you update the roadmap?', 'Priya'],
  ['Could you update the roadmap, Priya?', 'Priya'],
  ['Owen, draft the email.', 'Owen'],
  ['Rosa, I need you to get quotes.', 'Rosa'],
  ['Can you send me the file?', 'Speaker 2'],
  ['Meanwhile, please send me the file.', 'Speaker 2'],
  ['Someone needs to book the coach.', null],
  ['We need to tell the caterers.', null],
  ['Invoices should go out on Monday.', null],
  ['It will need a signature.', null],
  ['Listen, send it on Monday.', null],
  ['Send it to Leeds, York, Hull.', null],
])('the owner of "%s" is %s', (text, expected) => {
  expect(findOwner([`Speaker 1: ${text}`, 'Speaker 2: Sure.'])).toBe(expected);
});

test('an unknown speaker owns nothing', () => {
  expect(findOwner(["I'll do it."])).toBeNull();
});

test("a first name expands to the speaker's full name", () => {
  expect(findOwner(['Ben: Dana will send it.', 'Dana Reyes: Yes.'])).toBe('Dana Reyes');
});

test('a hint that nobody said is ignored', () => {
  expect(findOwner(['Ben: The coach needs booking.'], 'Zelda')).toBeNull();
});

test('a hint chooses between the owners in one sentence', () => {
  expect(findOwner(["Ben: I'll do the slides and Kate will book the room."], 'Kate')).toBe('Kate');
});
