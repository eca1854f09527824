import { expect, test } from 'vitest';

import { composeSummaryOpening } from './summary-opening';

function composeText(lines: [speaker: string, text: string][], topics = ['bread']) {
  const sentences = lines.map(([speaker, text], index) => ({
    speaker,
    text,
    cleanText: text,
    index,
  }));
  return composeSummaryOpening(sentences, topics).text;
}

function composeInterviewText(introduction: string) {
  return composeText([
    ['Ana Ruiz', introduction],
    ['Ben Cole', 'Thanks for having me.'],
  ]);
}

test('lists the topics of a single speaker', () => {
  expect(composeText([['Ana Ruiz', 'Good morning.']], ['bread', 'ovens', 'flour'])).toBe(
    'Ana Ruiz talks about bread, ovens and flour.',
  );
});

test('omits a speaker who says almost nothing', () => {
  const text = composeText([
    ['Ana Ruiz', 'Knead the dough. '.repeat(20)],
    ['Ben Cole', 'Louder.'],
  ]);
  expect(text).toBe('Ana Ruiz talks about bread.');
});

test('omits the label of a single unnamed speaker', () => {
  expect(composeText([['Speaker 1', 'Good morning.']])).toBe('This recording is about bread.');
});

test('calls the user "I"', () => {
  const text = composeText([
    ['Me', 'Good morning.'],
    ['Ben Cole', 'Thanks for having me.'],
  ]);
  expect(text).toBe('Ben Cole and I talk about bread.');
});

test('replaces a label with the name that its speaker gives', () => {
  const text = composeText([
    ['Speaker 1', "I'm your host, Ana Ruiz."],
    ['Speaker 2', "I'm Canadian."],
  ]);
  expect(text).toBe('Ana Ruiz and Speaker 2 talk about bread.');
});

test.each([
  ["I'm talking with Ben Cole, the founder of Crumb, about bread.", 'the founder of Crumb'],
  ["We have Ben Cole, who's a pastry chef in Leeds.", 'a pastry chef in Leeds'],
  ['Ben is now the head of baking at Crumb.', 'the head of baking at Crumb'],
])('"%s" gives the role of the guest', (introduction, expectedRole) => {
  expect(composeInterviewText(introduction)).toContain(`. Ben Cole is ${expectedRole}.`);
});

test.each([
  ['a co-host', 'With me is my co-host, Ben Cole, who is a pastry chef.'],
  ['a person who is only mentioned', 'The recipe is by Kate Moor, a chef in Leeds.'],
  ['a negated role', 'Ben is not a chef.'],
  ['an object that is no occupation', 'Ben is a fan of the author.'],
  ['a clause after a name that is addressed', 'Ben, the manager wants the report.'],
  ['a question', 'Do you think Ben is a better chef?'],
])('%s gives no role', (_name, text) => {
  expect(composeInterviewText(text)).toBe('Ana Ruiz and Ben Cole talk about bread.');
});

test('introduces a welcomed guest whose speaker is unnamed', () => {
  const text = composeText([
    ['Speaker 1', 'My guest today is Ben Cole, a pastry chef.'],
    ['Speaker 2', 'Thanks for having me.'],
  ]);
  expect(text).toBe('Speaker 1 and Speaker 2 talk about bread. Ben Cole is a pastry chef.');
});
