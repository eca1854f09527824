import { describe, expect, test } from 'vitest';

import { startWithAnalysedConversation } from '../../../../test/support/analysed-conversation';
import { addTask } from '../../../../test/support/task-fixtures';
import { quoteSegment } from './quote-segment';
import { dismissInsight, editInsight } from './review-insight';

const EDIT = { text: 'Launch is on March 15.', owner: 'Dana', deadline: '2030-03-15' };

test('editInsight rejects blank text', async () => {
  const { services, decision } = await startWithAnalysedConversation();

  await expect(editInsight(services, decision.id, { ...EDIT, text: ' ' })).rejects.toThrow(/text/);
});

test('editInsight leaves the evidence unchanged', async () => {
  const { services, decision, listInsights } = await startWithAnalysedConversation();

  await editInsight(services, decision.id, EDIT);

  expect(await listInsights('decision')).toMatchObject([{ evidence: decision.evidence }]);
});

test('quoting a segment twice saves one quote', async () => {
  const { services, decision, listInsights } = await startWithAnalysedConversation();

  await quoteSegment(services, decision.segmentId!);
  await quoteSegment(services, decision.segmentId!);

  expect(await listInsights('quote')).toMatchObject([{ text: decision.evidence }]);
});

describe('analysing again', () => {
  test('keeps an edit without repeating its insight', async () => {
    const { services, decision, listInsights, rerunAnalysis } =
      await startWithAnalysedConversation();
    await editInsight(services, decision.id, EDIT);

    await rerunAnalysis();

    expect(await listInsights('decision')).toMatchObject([EDIT]);
  });

  test('keeps a dismissal', async () => {
    const { services, decision, listInsights, rerunAnalysis } =
      await startWithAnalysedConversation();
    await dismissInsight(services, decision.id);

    await rerunAnalysis();

    expect(await listInsights('decision')).toMatchObject([{ dismissed: true }]);
  });

  test('keeps a quote', async () => {
    const { services, decision, listInsights, rerunAnalysis } =
      await startWithAnalysedConversation();
    await quoteSegment(services, decision.segmentId!);

    await rerunAnalysis();

    expect(await listInsights('quote')).toHaveLength(1);
  });

  test('keeps a task link', async () => {
    const { services, decision, listInsights, rerunAnalysis } =
      await startWithAnalysedConversation();
    const task = await addTask(services, {}, { insightId: decision.id });

    await rerunAnalysis();

    expect(await listInsights('decision')).toMatchObject([{ taskId: task.id }]);
  });
});
