import type { NoteStyle } from '@saidso/contracts/analyse';
import { expect, test } from 'vitest';

import { createAnalyseRequest, getSegmentId } from '../../../../../test/support/analyse-request';
import type { Drafter } from '../drafter';
import { ENGLISH_HEADINGS } from './note-schemas';
import { renderNotes } from './render-notes';

/** Ten seconds each, so that segment 366 starts at 1:01:00. */
const LINES = Array.from({ length: 400 }, () => 'Ana: Osmosis moves water.');

function createInsight(kind: string, text: string, overrides = {}) {
  return {
    kind,
    text,
    segmentId: getSegmentId(1),
    evidence: text,
    owner: null,
    deadline: null,
    suggested: false,
    ...overrides,
  };
}

function renderStyle(noteStyle: NoteStyle, analysis: object, drafts: Partial<Drafter> = {}) {
  const request = {
    ...createAnalyseRequest(LINES, { noteStyle }),
    title: 'Title',
    summary: '',
    keyPoints: [],
    insights: [],
    ...analysis,
  };
  return renderNotes(request, {
    draftHeadings: async () => ENGLISH_HEADINGS,
    ...drafts,
  } as Drafter);
}

test('general notes have a section for each kind of content', async () => {
  const insights = [
    createInsight('question', 'Who pays?'),
    createInsight('decision', 'We launch.'),
    createInsight('followup', 'Send it.', { owner: 'Ben', deadline: '2027-03-05' }),
  ];
  const notes = await renderStyle('general', {
    summary: 'We met.',
    keyPoints: ['Sales rose.'],
    insights,
  });
  expect(notes.split('\n\n')).toEqual([
    '## Summary',
    'We met.',
    '## Key points',
    '- Sales rose.',
    '## Decisions',
    '- We launch.',
    '## Next steps',
    '- **Ben**: Send it. (Mar 5, 2027)',
    '## Open questions',
    '- Who pays?',
  ]);
});

test('general notes omit key points that only repeat the summary', async () => {
  const notes = await renderStyle('general', { summary: 'We met.', keyPoints: ['We met.'] });
  expect(notes).toBe('## Summary\n\nWe met.');
});

test('suggested decisions stay out of the notes', async () => {
  expect(
    await renderStyle('general', {
      insights: [createInsight('decision', 'We launch.', { suggested: true })],
    }),
  ).toBe('');
});

test('study notes number the answers apart from the questions', async () => {
  const notes = await renderStyle(
    'study',
    {},
    {
      draftStudyNotes: async () => ({
        sections: [],
        definitions: [],
        reviewQuestions: [{ question: 'What moves?', answer: 'Water.' }],
      }),
    },
  );
  expect(notes).toBe('## Review questions\n\n1. What moves?\n\n## Answers\n\n1. Water.');
});

test('a study point ends with the time at which it was spoken', async () => {
  const points = [75, 366].map((segmentIndex) => ({ segmentIndex, text: 'Water moves.' }));
  const sections = [{ heading: 'Cells', points }];
  const notes = await renderStyle(
    'study',
    {},
    { draftStudyNotes: async () => ({ sections, definitions: [], reviewQuestions: [] }) },
  );
  expect(notes).toBe('## Cells\n\n- Water moves. (12:30)\n- Water moves. (1:01:00)');
});

test('study notes define only spoken terms, once each', async () => {
  const definitions = ['Osmosis', 'osmosis', 'Mitosis'].map((term) => ({
    term,
    definition: 'A process.',
    segmentIndex: 1,
  }));
  const notes = await renderStyle(
    'study',
    {},
    { draftStudyNotes: async () => ({ sections: [], definitions, reviewQuestions: [] }) },
  );
  expect(notes).toBe('## Definitions\n\n- **Osmosis**: A process. (00:10)');
});

test('chapters are in time order, and only at segments that exist', async () => {
  const chapters = [366, 9000, 0].map((segmentIndex) => ({
    segmentIndex,
    title: 'Topic',
    summary: 'Text.',
  }));
  const notes = await renderStyle('show', {}, { draftChapters: async () => chapters });
  expect(notes).toBe('## Chapters\n\n- 00:00 **Topic**: Text.\n- 1:01:00 **Topic**: Text.');
});

test('a chapter without a description is only its time and title', async () => {
  const chapters = [{ segmentIndex: 0, title: 'Topic', summary: '' }];
  const notes = await renderStyle('show', {}, { draftChapters: async () => chapters });
  expect(notes).toBe('## Chapters\n\n- 00:00 **Topic**');
});

test('a quote names its speaker and time', async () => {
  const notes = await renderStyle(
    'show',
    { insights: [createInsight('quote', 'Osmosis moves water.')] },
    { draftChapters: async () => [] },
  );
  expect(notes).toBe('## Quotes\n\n> “Osmosis moves water.” — Ana, 00:10');
});

test('follow-up notes put the next steps below the message', async () => {
  const notes = await renderStyle(
    'followup',
    { insights: [createInsight('followup', 'Send it.')] },
    {
      draftFollowUpMessage: async () => ({
        greeting: 'Hi,',
        paragraphs: [{ text: 'Agreed:', items: ['Launch.'] }],
        closing: 'Bye',
      }),
    },
  );
  expect(notes).toBe(
    '## Draft message\n\nHi,\n\nAgreed:\n\n- Launch.\n\nBye\n\n## Next steps\n\n- Send it.',
  );
});
