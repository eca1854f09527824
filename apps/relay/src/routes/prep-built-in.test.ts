import { type BriefResponse, briefResponseSchema } from '@saidso/contracts/brief';
import { MAX_DOCUMENT_BYTES } from '@saidso/contracts/extract';
import { afterAll, describe, expect, test } from 'vitest';

import { createPdf } from '../../../../test/support/prep/create-pdf';
import {
  CONVERSATION_ID,
  createBriefRequest,
  createCoachRequest,
  createFillerLines,
  EVASIVE_ANSWER,
  listPointTexts,
  TASK_SEGMENT_ID,
} from '../../../../test/support/prep/renewal-scenario';
import { startTestRelay } from '../../../../test/support/start-relay';
import { countPointWords } from '../prep/brief/brief-length';

const relay = await startTestRelay();
afterAll(() => relay.close());

const postJson = async (path: string, body: unknown) => (await relay.postJson(path, body)).json();

const postFile = (contentType: string, body: BodyInit) =>
  relay.postBody('/extract', body, { headers: { 'Content-Type': contentType } });

const requestBrief = async (overrides = {}) =>
  briefResponseSchema.parse(await postJson('/brief', createBriefRequest(overrides)));

const refineBrief = (
  previousVersion: BriefResponse,
  instruction: string,
  earlierInstructions: string[] = [],
) =>
  postJson(
    '/brief',
    createBriefRequest({ refinement: { instruction, earlierInstructions, previousVersion } }),
  );

const requestCoaching = (overrides = {}) => postJson('/coach', createCoachRequest(overrides));

const firstVersion = await requestBrief();

describe('/extract', () => {
  test('returns the text of a PDF', async () => {
    const response = await postFile('application/pdf', createPdf([['Seats cost $380.']]));

    expect(await response.json()).toEqual({ text: 'Seats cost $380.\f' });
  });

  test.each([
    ['damaged_document', 'application/pdf', 'not a PDF'],
    ['empty_document', 'text/plain; charset=utf-8', ' \r\n'],
    ['unsupported_document', 'image/png', 'image'],
    ['payload_too_large', 'text/plain', new Uint8Array(MAX_DOCUMENT_BYTES + 1)],
  ])('responds with %s to a bad %s file', async (code, contentType, body) => {
    expect(await (await postFile(contentType, body)).json()).toMatchObject({ error: { code } });
  });
});

describe('/brief', () => {
  test('includes a fact from late in a long file, with its page', async () => {
    const fact = 'A renewal for two years earns an 8% discount.';
    const pages = Array.from({ length: 100 }, (_page, index) => createFillerLines(40, index * 40));
    pages[96]?.push(fact);
    const text = pages.map((lines) => `${lines.join('\n')}\f`).join('');

    const { sections } = await requestBrief({ documents: [{ name: 'handbook.pdf', text }] });

    expect(sections.at(-1)?.points[0]).toEqual({
      text: fact,
      source: { kind: 'document', name: 'handbook.pdf', pageNumber: 97 },
    });
  });

  test('includes an open task, with the segment that it came from', () => {
    expect(firstVersion.sections).toContainEqual({
      heading: 'Open tasks',
      points: [
        {
          text: 'Send the usage report to Priya (Dana, overdue since 5 January)',
          source: {
            kind: 'conversation',
            conversationId: CONVERSATION_ID,
            segmentId: TASK_SEGMENT_ID,
          },
        },
      ],
    });
  });

  test('pairs an open question with the passage that answers it', () => {
    const question = firstVersion.questions.find(({ text }) => text.includes('April audit'));

    expect(question?.expectedPoints[0]?.text).toBe(
      'Single sign-on through Okta ships on 15 March.',
    );
  });

  test('has a question even without files or conversations', async () => {
    expect((await requestBrief({ documents: [], conversations: [] })).questions).toHaveLength(1);
  });

  test('"shorter" has fewer words', async () => {
    expect(countPointWords(await refineBrief(firstVersion, 'shorter'))).toBeLessThan(
      countPointWords(firstVersion) * 0.8,
    );
  });

  test('"more detail" keeps every point and adds others', async () => {
    const texts = listPointTexts(await refineBrief(firstVersion, 'more detail'));

    expect(texts).toEqual(expect.arrayContaining(listPointTexts(firstVersion)));
    expect(texts.length).toBeGreaterThan(listPointTexts(firstVersion).length);
  });

  test('"focus on" replaces other topics with more on the named one', async () => {
    const text = listPointTexts(await refineBrief(firstVersion, 'focus on security')).join(' ');

    expect(text).toContain('Customer data is stored in London');
    expect(text).not.toContain('$96,000');
  });

  test('a topic that was left out stays out of a longer version', async () => {
    const secondVersion = await refineBrief(firstVersion, 'leave out pricing');
    const thirdVersion = await refineBrief(secondVersion, 'longer', ['leave out pricing']);

    expect(listPointTexts(thirdVersion).join(' ')).not.toContain('$');
  });

  test.each([
    ['make it funnier', 'unsupported_instruction'],
    ['focus on giraffes', 'topic_not_found'],
  ])('responds to "%s" with %s', async (instruction, code) => {
    expect(await refineBrief(firstVersion, instruction)).toMatchObject({ error: { code } });
  });

  test('refuses to shorten a brief that has only its goal', async () => {
    const goalOnly = { ...firstVersion, sections: firstVersion.sections.slice(0, 1) };

    expect((await refineBrief(goalOnly, 'shorter')).error.code).toBe('brief_at_minimum_length');
  });
});

describe('/coach', () => {
  test('gives the top score to an answer that speaks the figures of the brief', async () => {
    expect(await requestCoaching()).toMatchObject({ score: 5, coveredPointIndexes: [0] });
  });

  test('scores a fluent but evasive answer at most 2', async () => {
    expect((await requestCoaching({ transcript: EVASIVE_ANSWER })).score).toBeLessThanOrEqual(2);
  });

  test('quotes the answer and the missed point in its suggestion', async () => {
    const { suggestion } = await requestCoaching({ transcript: EVASIVE_ANSWER });

    expect(suggestion).toMatch(/It really depends.*\$96,000 a year for 240 seats/);
  });

  test('points out a figure that contradicts the brief', async () => {
    const { suggestion } = await requestCoaching({
      transcript: 'It is ninety thousand a year for 240 seats.',
    });

    expect(suggestion).toMatch(/^You said “ninety thousand”\. Check that/);
  });

  test('gives no coverage for repeating the question', async () => {
    const { ratings } = await requestCoaching({ transcript: createCoachRequest().question });

    expect(ratings.coverage).toBe(0);
  });

  test('measures pace over the speech and not the silence around it', async () => {
    const answer = { transcript: 'word '.repeat(20), durationMs: 30_000, speechDurationMs: 10_000 };

    expect((await requestCoaching(answer)).wordsPerMinute).toBe(120);
  });

  test.each([{ durationMs: 2999 }, { transcript: ' … ' }])('does not score %o', async (answer) => {
    expect((await requestCoaching(answer)).error.code).toBe('answer_not_heard');
  });
});
