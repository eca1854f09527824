import { expect, test } from 'vitest';

import { type NotesContext, splitPlayableNotes } from './playable-notes';

const CONTEXT: NotesContext = { noteStyle: 'study', durationSec: 600, claims: [] };

function listRows(markdown: string, overrides: Partial<NotesContext> = {}) {
  return splitPlayableNotes(markdown, { ...CONTEXT, ...overrides }).flatMap((part) =>
    part.type === 'rows' ? part.rows : [],
  );
}

test('a definition has its term as the title', () => {
  expect(listRows('- **A\\* search**: Why 5 \\* 3. (1:05)')).toMatchObject([
    { startMs: 65_000, title: 'A* search', spans: [{ text: 'Why 5 * 3.' }] },
  ]);
});

test('the blocks around a playable list stay Markdown', () => {
  expect(splitPlayableNotes('## Sleep\n- It helps. (0:05)\n\nMy remark.', CONTEXT)).toMatchObject([
    { markdown: '## Sleep' },
    { rows: [{ startMs: 5_000 }] },
    { markdown: 'My remark.' },
  ]);
});

test('a bullet that the user added leaves the others playable', () => {
  expect(listRows('- It helps. (0:05)\n- Read **chapter 4**')).toMatchObject([
    { startMs: 5_000 },
    { startMs: null, spans: [{ text: 'Read ' }, { text: 'chapter 4', isBold: true }] },
  ]);
});

test('a nested point is indented and playable', () => {
  expect(listRows('- Sleep\n  - It helps. (0:05)')[1]).toMatchObject({
    startMs: 5_000,
    isIndented: true,
  });
});

test('a numbered point keeps its number', () => {
  expect(listRows('2. It helps. (0:05)')).toMatchObject([{ spans: [{ text: '2. It helps.' }] }]);
});

test('consecutive quotes form one group', () => {
  const markdown = '> “Go.” — Ana, 00:05\n\n> “Stop.” — Tom, 00:09';

  expect(splitPlayableNotes(markdown, { ...CONTEXT, noteStyle: 'show' })).toMatchObject([
    { rows: [{ speaker: 'Ana' }, { speaker: 'Tom' }] },
  ]);
});

test('a time after the end of the audio stays text', () => {
  expect(splitPlayableNotes('- Lab session (10:30)', CONTEXT)).toEqual([
    { type: 'markdown', markdown: '- Lab session (10:30)' },
  ]);
});

test('a line that repeats a claim plays its source', () => {
  const claims = [{ text: 'We ship (at last)', startMs: 7_000, speaker: 'Ana' }];

  expect(listRows('- We ship (at last)', { claims })).toMatchObject([
    { startMs: 7_000, speaker: 'Ana' },
  ]);
});

test("a next step with a deadline plays its own owner's promise", () => {
  const claims = [
    { text: 'Sign it.', owner: 'Ana', startMs: 7_000, speaker: 'Ana' },
    { text: 'Sign it.', owner: 'Tom', startMs: 9_000, speaker: 'Tom' },
  ];

  expect(listRows('- **Tom**: Sign it. (Mar 1, 2030)', { claims })).toMatchObject([
    { startMs: 9_000 },
  ]);
});

test('a line that only contains a claim is not playable', () => {
  const claims = [{ text: 'ship in May.', startMs: 7_000, speaker: 'Ana' }];

  expect(listRows('- We will not ship in May.', { claims })).toEqual([]);
});
