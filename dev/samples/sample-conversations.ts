import type { InsightKind, NoteStyle } from '@saidso/contracts/analyse';

export interface SampleUtterance {
  speaker: string;
  text: string;
  kind?: InsightKind;
  owner?: string;
}

export interface SampleConversation {
  title: string;
  ageDays: number;
  noteStyle: NoteStyle;
  summary: string;
  utterances: SampleUtterance[];
}

/** The transcript that the scripted service returns for any audio. */
export const LAUNCH_PLANNING: SampleConversation = {
  title: 'Launch planning',
  ageDays: 0,
  noteStyle: 'general',
  summary:
    'The launch moves to March 14 so that the checkout fix can be tested first. Dana will send the revised pricing sheet. Support cover for the launch weekend is still open.',
  utterances: [
    { speaker: 'Speaker 1', text: 'We decided to move the launch to March 14.', kind: 'decision' },
    {
      speaker: 'Speaker 2',
      text: 'Checkout errors doubled in the last beta, mostly on older phones.',
      kind: 'insight',
    },
    {
      speaker: 'Speaker 1',
      text: 'Right, and the extra two weeks give us time to test the fix properly.',
    },
    {
      speaker: 'Speaker 1',
      text: 'Dana will send the revised pricing sheet to the sales team.',
      kind: 'followup',
      owner: 'Dana',
    },
    { speaker: 'Speaker 2', text: 'Who is covering support over that weekend?', kind: 'question' },
    { speaker: 'Speaker 1', text: 'I am not sure yet, so let us come back to that.' },
  ],
};

export const SAMPLE_CONVERSATIONS: SampleConversation[] = [
  LAUNCH_PLANNING,
  {
    title: 'Northwind renewal call',
    ageDays: 1,
    noteStyle: 'followup',
    summary:
      'Northwind will renew for two years at 120 seats. Their security review is the last step before signing.',
    utterances: [
      { speaker: 'Priya', text: 'Thanks for making the time, Marcus, how has the rollout been?' },
      {
        speaker: 'Marcus',
        text: 'Our onboarding time dropped from nine days to four.',
        kind: 'insight',
      },
      {
        speaker: 'Marcus',
        text: 'We agreed to renew for two years at 120 seats.',
        kind: 'decision',
      },
      { speaker: 'Marcus', text: 'Can our data stay in the Frankfurt region?', kind: 'question' },
      {
        speaker: 'Priya',
        text: 'I will send you the security questionnaire and the order form.',
        kind: 'followup',
        owner: 'Priya',
      },
    ],
  },
  {
    title: 'Memory and learning, lecture 4',
    ageDays: 3,
    noteStyle: 'study',
    summary:
      'Recalling material strengthens memory more than rereading it, and spacing practice over days makes it last.',
    utterances: [
      {
        speaker: 'Dr Okafor',
        text: 'Today is about why some ways of studying last and others fade.',
      },
      {
        speaker: 'Dr Okafor',
        text: 'Retrieval practice is recalling an idea without looking at your notes.',
        kind: 'insight',
      },
      {
        speaker: 'Dr Okafor',
        text: 'The spacing effect is the gain from spreading that practice over several days.',
        kind: 'insight',
      },
      {
        speaker: 'Dr Okafor',
        text: 'If studying feels easy, you are probably not learning much.',
        kind: 'quote',
      },
    ],
  },
  {
    title: 'Roadmap review',
    ageDays: 9,
    noteStyle: 'general',
    summary:
      'The team set the launch for February 28, with a beta for two hundred customers first.',
    utterances: [
      { speaker: 'Tomas', text: 'The launch is set for February 28.', kind: 'decision' },
      { speaker: 'Dana', text: 'That works if the beta goes smoothly.' },
      {
        speaker: 'Tomas',
        text: 'I will invite two hundred customers to the beta.',
        kind: 'followup',
        owner: 'Tomas',
      },
    ],
  },
];
