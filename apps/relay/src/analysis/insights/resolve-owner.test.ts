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
  ['Listen, send it on Monday.', 'Speaker 2'],
  ['Send it to Leeds, York, Hull.', 'Speaker 2'],
  ['Can you send it to our lawyer, Sarah, by Friday?', 'Speaker 2'],
  ['If you hear from Dana, can you tell me?', 'Speaker 2'],
  ['Have a look and let me know.', 'Speaker 2'],
  ["I'll need your last three payslips.", 'Speaker 2'],
  ['Send me the logs so I can check them.', 'Speaker 2'],
  ['yasmin call the venue about parking', 'Speaker 2'],
  ['We need to chase the printers, Tom, please call them.', 'Tom'],
  ['Send me the cash flow, Victor, the bank keeps asking.', 'Victor'],
  ['The changelog is yours, Femi.', 'Femi'],
  ['Hannah on my team will send the list.', 'Hannah'],
  ["I'm also going to write it up.", 'Speaker 1'],
  ['Emily will send the budget.', 'Emily'],
  ['Tomás, draft the email.', 'Tomás'],
  ["Somebody has to warn them, so I'll go over after this.", 'Speaker 1'],
  ["The copy is late, you'll have it tomorrow.", 'Speaker 1'],
  ['I inform the sales offices today.', 'Speaker 1'],
  ['I think the form needs signing.', null],
  ['All of you need to fill in the form.', null],
  ['Dana, the engineer will call you.', null],
  ["You'll get an email from payroll.", null],
  ['Payment will go out on Monday.', null],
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

test('in a group, a request does not belong to whoever speaks next about something else', () => {
  expect(findOwner(['Ana: Please finish the quiz.', 'Ben: Is it graded?', 'Eva: Ha.'])).toBeNull();
});

test('a request does not belong to whoever refuses it', () => {
  expect(findOwner(['Ana: Can you book the coach?', "Ben: Sorry, I can't this week."])).toBeNull();
});

test('a first name that two speakers share stays as spoken', () => {
  expect(findOwner(['Ben: Dana will send it.', 'Dana Reyes: Yes.', 'Dana Li: Good.'])).toBe('Dana');
});

test('a hint that is a pronoun is ignored', () => {
  expect(findOwner(['Ben: We need to book the coach.'], 'We')).toBeNull();
});
