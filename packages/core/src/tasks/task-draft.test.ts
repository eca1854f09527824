import { expect, test } from 'vitest';

import { analyseScripted } from '../../../../dev/scripted/scripted-analysis';
import { addTask, loadFollowUpInsight } from '../../../../test/support/task-fixtures';
import { startTestServices } from '../../../../test/support/test-services';
import { createTaskDraft } from './task-draft';

async function draftTaskFromInsight(overrides: { text?: string; deadline?: string }) {
  const services = await startTestServices({
    agent: {
      async analyseTranscript(request) {
        const analysis = await analyseScripted(request);
        const followUps = analysis.insights.filter(({ kind }) => kind === 'followup');
        return {
          ...analysis,
          insights: followUps.map((insight) => ({ ...insight, ...overrides })),
        };
      },
    },
  });
  const insight = await loadFollowUpInsight(services);
  const { task } = await createTaskDraft(services, { insightId: insight.id });
  return { insight, task };
}

test('a draft from an insight has the owner and deadline that were spoken', async () => {
  const { insight, task } = await draftTaskFromInsight({ deadline: '2030-03-08' });

  expect(task).toMatchObject({ title: insight.text, owner: 'Dana', deadline: '2030-03-08' });
});

test("a draft from an insight links to the insight's segment and conversation", async () => {
  const { insight, task } = await draftTaskFromInsight({});

  expect(task).toMatchObject({
    conversationId: insight.conversationId,
    insightId: insight.id,
    segmentId: insight.segmentId,
  });
});

test('a long insight is truncated to a whole word', async () => {
  const { task } = await draftTaskFromInsight({ text: 'deliverable '.repeat(30) });

  expect(task.title).toBe(`${'deliverable '.repeat(16).trim()}…`);
});

test('truncation does not split a surrogate pair', async () => {
  const { task } = await draftTaskFromInsight({ text: '🚀'.repeat(150) });

  expect(task.title).toBe(`${'🚀'.repeat(99)}…`);
});

test("a draft from a segment has the segment's text and no insight", async () => {
  const services = await startTestServices();
  const { conversationId, segmentId, evidence } = await loadFollowUpInsight(services);

  const { task } = await createTaskDraft(services, { segmentId });

  expect(task).toMatchObject({ title: evidence, conversationId, segmentId, insightId: null });
});

test('a draft from an unknown source is blank', async () => {
  const services = await startTestServices();

  const { task } = await createTaskDraft(services, {
    insightId: 'unknown',
    conversationId: 'unknown',
  });

  expect(task).toMatchObject({ title: '', conversationId: null, insightId: null });
});

test('an insight that already has a task returns that task', async () => {
  const services = await startTestServices();
  const insight = await loadFollowUpInsight(services);
  const task = await addTask(services, {}, { insightId: insight.id });

  expect(await createTaskDraft(services, { insightId: insight.id })).toMatchObject({
    task,
    isSaved: true,
  });
});
