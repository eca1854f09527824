import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { coachScripted } from '../../../../dev/scripted/scripted-prep';
import { createGeneratedBrief } from '../../../../test/support/prep/brief-fixtures';
import { listPlaintextParts, recordAudio } from '../../../../test/support/recording';
import { startTestServices } from '../../../../test/support/test-services';
import type { AgentService } from '../agent/agent-service';
import { AppError } from '../errors/app-error';
import { MAX_ANSWER_DURATION_MS, RehearsalSession } from './rehearsal-session';

async function startRehearsal(agent?: Partial<AgentService>) {
  const services = await startTestServices({ agent });
  const { device, stores } = services;
  const { brief, version } = await createGeneratedBrief(services);
  const createSession = () => new RehearsalSession(services, brief, version.questions);
  const session = createSession();

  async function speakAnswer(durationMs = 4000, activeSession = session) {
    await activeSession.startAnswer();
    await recordAudio(device, durationMs);
    await activeSession.finishAnswer();
  }
  const getStep = () => session.state.getState().step;
  const listRuns = () => stores.rehearsals.listRuns(brief.id);
  return { services, device, session, createSession, speakAnswer, getStep, listRuns };
}

function coachWithScores(...scores: number[]): Partial<AgentService> {
  return {
    coachAnswer: async (request) => ({ ...(await coachScripted(request)), score: scores.shift()! }),
  };
}

test('coaches a spoken answer', async () => {
  const { speakAnswer, getStep } = await startRehearsal();
  await speakAnswer();
  expect(getStep()).toMatchObject({ phase: 'coached', answer: { score: 4 } });
});

test('keeps no audio of an answer', async () => {
  const { device, speakAnswer } = await startRehearsal();
  await speakAnswer();
  expect(await listPlaintextParts(device)).toEqual([]);
});

test('rejects an answer under 3 seconds', async () => {
  const { speakAnswer, getStep } = await startRehearsal();
  await speakAnswer(2900);
  expect(getStep()).toMatchObject({ phase: 'asking', error: { code: 'answer_not_heard' } });
});

test('does not score a silent answer', async () => {
  const { speakAnswer, listRuns } = await startRehearsal({
    transcribeAudio: async () => ({ language: 'en', durationMs: 4000, segments: [] }),
  });
  await speakAnswer();
  expect(await listRuns()).toEqual([]);
});

test('scores an answer after a relay failure without recording it again', async () => {
  const coachAnswer = vi
    .fn(coachScripted)
    .mockRejectedValueOnce(new AppError('timeout', 'Test failure'));
  const { session, speakAnswer, getStep } = await startRehearsal({ coachAnswer });
  await speakAnswer();

  await session.retryScoring();

  expect(coachAnswer).toHaveBeenCalledTimes(2);
  expect(getStep().phase).toBe('coached');
});

test('a second attempt replaces the first in the average', async () => {
  const { session, speakAnswer, listRuns } = await startRehearsal(coachWithScores(2, 5));
  await speakAnswer();

  await session.resetQuestion();
  await speakAnswer();

  expect(await listRuns()).toMatchObject([{ answerCount: 1, averageScore: 5 }]);
});

test('the list of briefs has the average of the latest run', async () => {
  const { services, createSession, speakAnswer } = await startRehearsal(coachWithScores(5, 2));
  await speakAnswer();

  await speakAnswer(4000, createSession());

  expect(await services.stores.briefs.listBriefs(new Date(0))).toMatchObject([
    { versionCount: 1, latestScore: 2 },
  ]);
});

test('stops reading the question aloud before it records', async () => {
  const { device, session } = await startRehearsal();
  void device.speechSynthesizer.speakText('Question');

  await session.startAnswer();

  expect(device.speechSynthesizer.isSpeaking).toBe(false);
});

test('finishes an answer at the duration limit', async () => {
  const { device, session, getStep } = await startRehearsal();
  await session.startAnswer();

  await recordAudio(device, MAX_ANSWER_DURATION_MS);

  await expect.poll(() => getStep().phase, { timeout: 20_000 }).toBe('coached');
});

test('does not take the microphone from a conversation that is being recorded', async () => {
  const { services, session, getStep } = await startRehearsal();
  await services.recorder.startRecording('Meeting');

  await session.startAnswer();

  expect(getStep()).toMatchObject({ error: { code: 'recording_in_progress' } });
});

test('leaving releases the microphone and deletes the audio after any sequence of actions', async () => {
  const { device, createSession } = await startRehearsal();
  const action = fc.constantFrom(
    'startAnswer',
    'finishAnswer',
    'resetQuestion',
    'advanceQuestion',
    'endRun',
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fc.tuple(action, fc.boolean())), async (actions) => {
      const session = createSession();
      for (const [name, isAwaited] of actions) {
        const transition = session[name]();
        if (isAwaited) await transition;
      }
      await session.resetQuestion();
      expect([device.microphone.isRecording, await listPlaintextParts(device)]).toEqual([
        false,
        [],
      ]);
    }),
    { seed: 1, numRuns: 40 },
  );
});
