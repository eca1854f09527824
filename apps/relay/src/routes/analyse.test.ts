import { analyseResponseSchema, NOTE_STYLES } from '@saidso/contracts/analyse';
import { marked } from 'marked';
import { afterAll, expect, test } from 'vitest';

import { createAnalyseRequest, getSegmentId } from '../../../../test/support/analyse-request';
import { startTestRelay } from '../../../../test/support/start-relay';

const MEETING = [
  'Ana: Morning, everyone. Can you hear me?',
  'Ben: Checkout errors rose by forty percent after the last release.',
  'Ben: Could we rewrite the whole checkout?',
  "Ana: No, we don't have time for that.",
  'Ana: Okay, so, um, we decided to move the launch to March 14th. Dana will send the budget by Friday.',
  "Ben: I'll call the agency tomorrow.",
  'Ben: Who is going to pay for the extra testing?',
  "Ana: I don't know yet.",
];
const SPONTANEOUS_SPEECH = Array.from({ length: 8 }, () => [
  "Ben: Yeah, I mean, it's it's sort of, uh, you know, kind of like the other thing.",
  "Ana: Um, I don't know, I think it's just a bit, uh, something like that.",
  'Ben: But uh if you if you look at it then you can sort of see it, I guess.',
]).flat();
const LECTURE = [
  "Today we're going to talk about inflation.",
  'Inflation is the rate at which the general level of prices rises over time.',
  'Central banks raised interest rates eleven times in two years to slow inflation.',
  "Let's look at an example.",
];
const CALL = [
  'Ana: Hello, thank you for calling Northside Dental. How can I help you today?',
  'Ben: Hi, my name is Ben Cole, and I would like to move my appointment.',
  'Ana: Can you repeat the surname?',
  'Ben: Cole. When is the surgery open on Saturdays?',
  'Ana: The surgery is open from nine thirty a m to one p m, is there anything else I can do?',
  'Ben: No, thank you so much. Have a great day.',
];
const SPANISH =
  'Buenos días a todos. Decidimos aplazar el lanzamiento hasta marzo porque no tenemos presupuesto, y Lucía enviará el plan el viernes.';

const relay = await startTestRelay();
afterAll(() => relay.close());

async function analyseLines(lines: string[], overrides = {}) {
  const response = await relay.postJson('/analyse', createAnalyseRequest(lines, overrides));
  return analyseResponseSchema.parse(await response.json());
}

async function listConfident(kind: string, lines: string[]) {
  return (await analyseLines(lines)).insights.filter(
    (insight) => insight.kind === kind && !insight.suggested,
  );
}

test('a one-sentence recording gives its decision', async () => {
  const text = 'We decided to move the launch to March fourteenth.';
  expect((await analyseLines([text])).insights).toEqual([
    {
      kind: 'decision',
      text: 'We decided to move the launch to March 14th.',
      evidence: text,
      segmentId: getSegmentId(0),
      owner: null,
      deadline: null,
      suggested: false,
    },
  ]);
});

test.each(NOTE_STYLES)('no segments give no %s notes and no summary', async (noteStyle) => {
  expect(await analyseLines([], { noteStyle })).toMatchObject({
    title: '',
    summary: '',
    keyPoints: [],
    insights: [],
    styledNotes: '',
  });
});

test('lists the decision without fillers, and not the rejected proposal', async () => {
  expect(await listConfident('decision', MEETING)).toMatchObject([
    { text: 'We decided to move the launch to March 14th.' },
  ]);
});

test('a changed decision appears only as it ended', async () => {
  const { styledNotes } = await analyseLines([
    'Ana: We decided to move the launch to March 14th.',
    'Ben: The vendor needs three more weeks.',
    "Ana: Actually, let's make it April 2nd.",
  ]);
  expect(styledNotes).toContain('## Decisions\n\n- We decided to move the launch to April 2nd.');
  expect(styledNotes).not.toContain('March');
});

test('follow-ups are worded as tasks, with owners and deadlines', async () => {
  expect(await listConfident('followup', MEETING)).toMatchObject([
    { text: 'Send the budget.', owner: 'Dana', deadline: '2027-03-05' },
    { text: 'Call the agency.', owner: 'Ben', deadline: '2027-03-04' },
  ]);
});

test('two commitments in one sentence are two follow-ups', async () => {
  const followUps = await listConfident('followup', [
    "Ben: I'll draft the contract and Kate will book the venue by Monday.",
  ]);
  expect(followUps).toMatchObject([
    { owner: 'Ben', deadline: null },
    { owner: 'Kate', deadline: '2027-03-08' },
  ]);
});

test('"I\'ll do it" gives the task before it to its speaker', async () => {
  const followUps = await listConfident('followup', [
    'Ana: Someone needs to renew the permit by Friday.',
    "Ben: I'll do it.",
  ]);
  expect(followUps).toMatchObject([
    { text: expect.stringContaining('the permit'), owner: 'Ben', deadline: '2027-03-05' },
  ]);
});

test('an accepted proposal is worded as a decision', async () => {
  const decisions = await listConfident('decision', [
    "Ana: Why don't we start with a pilot in two clinics?",
    "Ben: Yes, let's do that.",
  ]);
  expect(decisions).toMatchObject([{ text: "Let's start with a pilot in two clinics." }]);
});

test('lists an unanswered question', async () => {
  expect(await listConfident('question', MEETING)).toMatchObject([
    { text: 'Who is going to pay for the extra testing?' },
  ]);
});

test('the title is made of key phrases', async () => {
  expect((await analyseLines(MEETING)).title).toMatch(/checkout|launch/i);
});

test('the title is the subject that a speaker announces', async () => {
  expect((await analyseLines(LECTURE)).title).toBe('Inflation');
});

test('the summary of a call has written figures and no courtesies', async () => {
  const { summary } = await analyseLines(CALL);
  expect(summary).toMatch(/^(?:I would like [^.]+\. )?The surgery is open from 9:30 am to 1 pm\.$/);
});

test('the summary of a long conversation opens with its speakers and topics', async () => {
  const lines = Array.from({ length: 60 }, () => [
    'Ana Ruiz: Why is sourdough so hard?',
    'Ben Cole: Because the sourdough is alive.',
  ]).flat();
  expect((await analyseLines(lines)).summary).toMatch(
    /^Ana Ruiz and Ben Cole talk about sourdough\./,
  );
});

test('a request that is met during the call is no confident task', async () => {
  expect(await listConfident('followup', CALL)).toEqual([]);
});

test('a recording with only a task is summarised by that task', async () => {
  const { summary } = await analyseLines(["Ben: I'll call the agency tomorrow."]);
  expect(summary).toBe('Call the agency.');
});

test('a wish is no confident decision', async () => {
  const lines = [
    'Ana: How has the year gone?',
    'Ben: We want to renew for another year, but we need better reporting.',
    'Ana: That makes sense.',
  ];
  expect(await listConfident('decision', lines)).toEqual([]);
});

test('a wish that is welcomed is no confident decision', async () => {
  const lines = [
    'Ana: How has the year gone?',
    'Ben: Pretty well, the team likes it. We want to renew for forty seats.',
    "Ana: Great. I'll send a quote tomorrow.",
  ];
  expect(await listConfident('decision', lines)).toEqual([]);
});

test('what an agent does during the call is no confident task', async () => {
  const lines = CALL.toSpliced(2, 0, 'Ana: I will send a link to your phone now.', 'Ben: Got it.');
  expect(await listConfident('followup', lines)).toEqual([]);
});

test('a decision that runs on from a finding is one confident insight', async () => {
  const { insights } = await analyseLines([
    'Sleep improves memory more than extra study does we decided to move the exam to March.',
  ]);
  expect(insights).toMatchObject([{ kind: 'decision', suggested: false }]);
});

test('the summary states a decision in the words of its insight', async () => {
  const { summary, insights } = await analyseLines([
    'Ana: We decided to close the Denver warehouse in June, and that is that.',
  ]);
  expect(summary).toBe(insights[0].text);
});

test('a sentence inside a quotation is no key point', async () => {
  const { keyPoints } = await analyseLines([
    'Ana: The advert says "Sign today. Our rivals doubled their prices last year. Call now."',
  ]);
  expect(keyPoints).not.toContain('Our rivals doubled their prices last year.');
});

test('each sentence of the summary is a key point, which has a segment', async () => {
  const { summary, keyPoints } = await analyseLines(MEETING);
  expect(keyPoints.filter((text) => summary.includes(text)).join(' ')).toBe(summary);
});

test.each([
  ['a reference to a slide', 'You can see the suppliers on the next slide.'],
  ['a vague remark', 'I guess the supplier stuff is maybe a problem or something.'],
  ['small talk', "I'm going to get a sandwich after the call."],
])('the summary has a finding, and not %s', async (_name, text) => {
  const finding = 'Late deliveries doubled after we changed suppliers.';
  expect((await analyseLines([finding, text])).summary).toBe(finding);
});

test('"Let\'s skip it" decides the question before it', async () => {
  const lines = [
    'Ana: Should we sponsor the meetup this year?',
    "Ben: Let's skip it.",
    'Ana: Okay.',
  ];
  expect(await listConfident('decision', lines)).toMatchObject([
    { text: "Should we sponsor the meetup this year? Let's skip it." },
  ]);
});

test('a task for "somebody" has no owner', async () => {
  const lines = ['Ben: Somebody needs to tell the sales team about the new date.'];
  expect(await listConfident('followup', lines)).toMatchObject([{ owner: null }]);
});

test('garbled speech is no confident task', async () => {
  const lines = [...CALL, 'Ben: Get the off in a land of my check.'];
  expect(await listConfident('followup', lines)).toEqual([]);
});

test('small talk gives no tasks', async () => {
  const lines = [
    'Ana: How was your weekend?',
    'Ben: Great, we went hiking.',
    "Ana: Nice. I'll probably go to the beach on Saturday.",
  ];
  expect(await listConfident('followup', lines)).toEqual([]);
});

test('finds decisions at the start, middle and end of 15,000 words', async () => {
  const decisions = [
    'We decided to hire a second designer.',
    'We agreed to close the Denver warehouse.',
    "Let's go with the annual contract.",
  ];
  const filler = Array.from({ length: 500 }, () => [
    'Ben: The weather has been strange around here lately.',
    'Ana: Yes, it rained for most of Sunday.',
  ]).flat();
  const insights = await listConfident('decision', [
    decisions[0],
    ...filler,
    decisions[1],
    ...filler,
    decisions[2],
  ]);
  expect(insights.map((insight) => insight.text)).toEqual(decisions);
});

test.each([
  ["So we've decided to move the launch to March.", 1],
  ["We've chosen the Glasgow venue.", 1],
  ['We have to decide whether the library opens on Sundays.', 0],
])('in spontaneous speech, "%s" gives %i confident decisions', async (text, expectedCount) => {
  const lines = [...SPONTANEOUS_SPEECH, `Ana: ${text}`, ...SPONTANEOUS_SPEECH];
  expect(await listConfident('decision', lines)).toHaveLength(expectedCount);
});

test('study notes ask about a term that the lecture defined', async () => {
  const { styledNotes } = await analyseLines(LECTURE, { noteStyle: 'study' });
  expect(styledNotes).toContain('- **Inflation**: The rate at which');
  expect(styledNotes).toContain('## Review questions\n\n1. What is meant by “Inflation”?');
});

test.each(NOTE_STYLES)('markup in a transcript stays text in %s notes', async (noteStyle) => {
  const { styledNotes } = await analyseLines(
    ['We decided to use the banner ![logo](logo.png) <img src=logo.png> on the website.'],
    { noteStyle },
  );
  expect(marked.parse(styledNotes)).toContain('![logo](logo.png) &lt;img src=logo.png&gt;');
  expect(marked.parse(styledNotes)).not.toContain('<img');
});

test.each(['Checkout errors', 'move the launch', 'the budget', 'extra testing'])(
  'follow-up notes mention "%s" once',
  async (phrase) => {
    const { styledNotes } = await analyseLines(MEETING, { noteStyle: 'followup' });
    expect(styledNotes.split(phrase)).toHaveLength(2);
  },
);

test("/notes renders another style with the user's edits", async () => {
  const analysis = await analyseLines(MEETING);
  const insights = analysis.insights.map((insight) => ({ ...insight, owner: 'Zoe' }));
  const response = await relay.postJson('/notes', {
    ...createAnalyseRequest(MEETING, { noteStyle: 'followup' }),
    ...analysis,
    insights,
  });
  expect((await response.json()).styledNotes).toMatch(
    /^## Draft message.*\*\*Zoe\*\*: Send the budget/s,
  );
});

test.each([{ language: 'es' }, {}])(
  'refuses Spanish, naming the setting that adds it (%o)',
  async (overrides) => {
    const response = await relay.postJson('/analyse', createAnalyseRequest([SPANISH], overrides));
    expect(response.status).toBe(422);
    expect((await response.json()).error.message).toContain('LANGUAGE_MODEL');
  },
);

test('refuses an impossible recording date', async () => {
  const response = await relay.postJson(
    '/analyse',
    createAnalyseRequest(MEETING, { recordingDate: '2027-02-30' }),
  );
  expect(response.status).toBe(400);
});
