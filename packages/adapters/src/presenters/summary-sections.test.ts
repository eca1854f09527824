import { expect, test } from 'vitest';

import { arrangeSummarySections, partitionKeyPoints } from './summary-sections';

const OVERVIEW = {
  summary: 'Precio: 5 * 3.',
  keyPoints: [{ text: 'Sube el precio.', segmentId: null }],
};
const SUMMARY = '## Resumen\n\nPrecio: 5 \\* 3.\n\n';
const KEY_POINTS = '## Puntos clave\n\n- Sube el precio.\n\n';
const DECISIONS = '## Decisiones\n\n- Sube el precio.';

test('sections that repeat the summary and key points become playable', () => {
  const notes = { markdown: SUMMARY + KEY_POINTS + DECISIONS, isEdited: false };

  expect(arrangeSummarySections(OVERVIEW, notes, 'general')).toMatchObject([
    { type: 'summary' },
    { type: 'keyPoints' },
    { type: 'notes', markdown: DECISIONS },
  ]);
});

test('an edited summary replaces the original, above the playable key points', () => {
  const editedSummary = '## Resumen\n\nMi resumen.\n\n';
  const notes = { markdown: editedSummary + KEY_POINTS, isEdited: true };

  expect(arrangeSummarySections(OVERVIEW, notes, 'general')).toMatchObject([
    { type: 'notes', markdown: editedSummary },
    { type: 'keyPoints' },
  ]);
});

test('edited key points replace the originals', () => {
  const notes = { markdown: `${SUMMARY}## Puntos clave\n\n- Mi punto.`, isEdited: true };

  expect(arrangeSummarySections(OVERVIEW, notes, 'general')).not.toContainEqual({
    type: 'keyPoints',
  });
});

test.each([false, true])('a follow-up message comes first (isEdited: %s)', (isEdited) => {
  expect(
    arrangeSummarySections(OVERVIEW, { markdown: 'Hola', isEdited }, 'followup'),
  ).toMatchObject([
    { type: 'notes', markdown: 'Hola' },
    { type: 'summary' },
    { type: 'keyPoints' },
  ]);
});

test('key points that make up the whole summary are not listed again', () => {
  const keyPoints = ['One.', 'Two.', 'Three.'].map((text) => ({ text, segmentId: null }));

  expect(partitionKeyPoints({ summary: 'One. Three.', keyPoints }).otherPoints).toEqual([
    keyPoints[1],
  ]);
});

test('a summary with words of its own is not replaced by key points', () => {
  const overview = { ...OVERVIEW, summary: 'Sube el precio. Nadie se opone.' };

  expect(partitionKeyPoints(overview).summaryPoints).toEqual([]);
});

test('the key points that end a summary are separated from its introduction', () => {
  const overview = { ...OVERVIEW, summary: 'Ana habla de precios. Sube el precio.' };

  expect(partitionKeyPoints(overview)).toEqual({
    introduction: 'Ana habla de precios.',
    summaryPoints: OVERVIEW.keyPoints,
    otherPoints: [],
  });
});

test('a section with the key points that the summary lacks becomes playable', () => {
  const keyPoints = ['One.', 'Two.'].map((text) => ({ text, segmentId: null }));
  const notes = { markdown: '## Summary\n\nOne.\n\n## Key points\n\n- Two.', isEdited: false };

  expect(arrangeSummarySections({ summary: 'One.', keyPoints }, notes, 'general')).toEqual([
    { type: 'summary' },
    { type: 'keyPoints' },
  ]);
});
