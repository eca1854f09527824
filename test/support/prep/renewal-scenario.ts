import { type BriefContent, briefRequestSchema } from '@saidso/contracts/brief';

export const CONVERSATION_ID = '11111111-1111-4111-8111-111111111111';
export const TASK_SEGMENT_ID = '22222222-2222-4222-8222-222222222222';

export const RENEWAL_GOAL =
  'Renew the Harbor Freight Lines contract for two years without going above a 10% discount';

export const PROPOSAL_TEXT = `Renewal proposal

Background
Harbor Freight Lines has been a customer since 2023. The company runs 14 depots across the north of England. This document was prepared by the account team and is confidential.

Results so far
Route planning time fell by 35% in the first year. Late deliveries dropped from 9% to 4%. Dispatchers rate the product highly, although night shifts use it less.

Pricing
The renewal price is $96,000 a year for 240 seats. A two-year term earns an 8% discount. Any discount above 10% needs approval from the finance director. Extra seats cost $380 each. Invoices are payable within 30 days.

Security
Single sign-on through Okta ships on 15 March. The SOC 2 audit report was issued in October with no exceptions. Customer data is stored in London and never leaves the region.

Support
The November outage lasted six hours and was caused by a failed database upgrade. We have since added a standby database and credited one month of fees. Premium support guarantees a response within one hour.

Legal
Either party may end the contract with 90 days of written notice. This agreement is governed by the laws of England and Wales. Headings are for convenience only.`;

const SUBJECTS = [
  'Each visitor',
  'The night porter',
  'A new driver',
  'The site cleaner',
  'Every chef',
];
const ACTIONS = ['inspects', 'labels', 'washes', 'photographs', 'counts', 'repaints', 'stacks'];
const OBJECTS = [
  'the loading ramp',
  'the spare helmets',
  'all kitchen shelves',
  'the bicycle racks',
];

/** Distinct sentences that have nothing to do with the renewal. */
export function createFillerLines(lineCount: number, firstIndex = 0): string[] {
  return Array.from({ length: lineCount }, (_line, offset) => {
    const index = firstIndex + offset;
    const words = [SUBJECTS, ACTIONS, OBJECTS].map((options) => options[index % options.length]);
    return `${words.join(' ')} in room ${index + 2} before the end of the shift.`;
  });
}

export function createBriefRequest(overrides: object = {}) {
  return briefRequestSchema.parse({
    meetingTitle: 'Harbor Freight renewal',
    goal: RENEWAL_GOAL,
    attendeesNote: 'Priya Shah, finance director, signs the deal\nTom Okafor, head of IT',
    currentDate: '2027-01-12',
    documents: [{ name: 'proposal.txt', text: PROPOSAL_TEXT }],
    conversations: [
      {
        id: CONVERSATION_ID,
        recordingDate: '2026-12-16',
        items: [
          { kind: 'decision', text: 'We agreed to start the Leeds pilot in February.' },
          { kind: 'question', text: 'Will single sign-on be ready before our April audit?' },
          { kind: 'insight', text: 'The November outage cost us a full day of deliveries.' },
          {
            kind: 'task',
            text: 'Send the usage report to Priya',
            owner: 'Dana',
            deadline: '2027-01-05',
            segmentId: TASK_SEGMENT_ID,
          },
        ],
      },
    ],
    ...overrides,
  });
}

export function listPointTexts({ sections }: BriefContent): string[] {
  return sections.flatMap(({ points }) => points.map(({ text }) => text));
}

const STRONG_ANSWER =
  'It comes to ninety six thousand dollars a year, and that covers all two hundred and forty seats. We would like to renew the contract for two years.';

export const EVASIVE_ANSWER =
  'It really depends on a number of factors, and we always try to be flexible with valued customers. I am sure we can find something that works for everyone.';

export function createCoachRequest(overrides: object = {}) {
  return {
    goal: RENEWAL_GOAL,
    question: 'Can you walk me through the numbers on the renewal price?',
    expectedPoints: ['The renewal price is $96,000 a year for 240 seats.'],
    transcript: STRONG_ANSWER,
    durationMs: 11_000,
    ...overrides,
  };
}
