import { expect, test } from 'vitest';

import { computeMetrics } from './metrics';

function createUtterance(labels: string[], links: number[] = []) {
  return { speaker: 'A', text: '', labels, links };
}

test('without an abstract, each labelled utterance is an item', () => {
  const utterances = [
    createUtterance(['action']),
    createUtterance(['action']),
    createUtterance([]),
  ];
  const conversation = { id: 'call', abstract: [], utterances };
  expect(computeMetrics([{ conversation, utteranceIndices: [0, 2] }], 'action')).toEqual({
    precision: 0.5,
    recall: 0.5,
    f1: 0.5,
    itemCount: 2,
  });
});

test('two utterances that support one abstract entry recall one item', () => {
  const abstract = [
    { label: 'decision', text: '' },
    { label: 'decision', text: '' },
  ];
  const utterances = [createUtterance(['decision'], [0]), createUtterance(['decision'], [0])];
  const conversation = { id: 'meeting', abstract, utterances };
  expect(computeMetrics([{ conversation, utteranceIndices: [0, 1] }], 'decision')).toMatchObject({
    precision: 1,
    recall: 0.5,
  });
});
