import * as fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { loadSampleConversation } from '../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../dev/samples/sample-conversations';
import { createScriptedAgentService } from '../../../../dev/scripted/scripted-agent-service';
import { createDeferred } from '../../../../test/support/deferred';
import {
  createScopedTestDevice,
  importSilentWav,
  startTestServices,
  waitForProcessing,
} from '../../../../test/support/test-services';
import { deleteConversation } from '../conversations/delete-conversation';
import { retryConversation } from '../conversations/retry-conversation';
import { AppError } from '../errors/app-error';

const scriptedAgent = createScriptedAgentService();

function rejectFirstCalls(call, ...errors) {
  const spy = vi.fn(call);
  for (const error of errors) spy.mockRejectedValueOnce(error);
  return spy;
}

function createError(code, options?) {
  return new AppError(code, `test error ${code}`, options);
}

async function getHealthWithShortChunks() {
  const health = await scriptedAgent.getHealth();
  return { ...health, limits: { ...health.limits, maxChunkSeconds: 30 } };
}

test('a queued conversation becomes ready', async () => {
  const services = await startTestServices();

  const conversation = await waitForProcessing(services, await importSilentWav(services));

  expect(conversation).toMatchObject({
    status: 'ready',
    summary: expect.stringContaining('March 14'),
  });
});

test('a conversation stays pending while offline', async () => {
  const services = await startTestServices();
  services.device.network.setOnline(false);

  const conversation = await waitForProcessing(services, await importSilentWav(services));

  expect(conversation.status).toBe('pending');
  expect(services.queue.state.getState().waitReason).toBe('offline');
});

test('processing resumes on reconnection', async () => {
  const services = await startTestServices();
  services.device.network.setOnline(false);
  const id = await importSilentWav(services);
  await services.queue.waitUntilIdle();

  services.device.network.setOnline(true);

  expect((await waitForProcessing(services, id)).status).toBe('ready');
});

test('reconnection clears the offline wait reason of an empty queue', async () => {
  const { device, queue } = await startTestServices();
  device.network.setOnline(false);
  await queue.waitUntilIdle();

  device.network.setOnline(true);
  await queue.waitUntilIdle();

  expect(queue.state.getState().waitReason).toBeNull();
});

test('a job does not restart until the last of two interruptions ends', async () => {
  const services = await startTestServices();
  services.device.network.setOnline(false);
  const id = await importSilentWav(services);
  void services.queue.interruptJob(id, () => createDeferred().promise);
  services.device.network.setOnline(true);

  await services.queue.interruptJob(id, async () => {});

  expect((await waitForProcessing(services, id)).status).toBe('pending');
});

test('processing resumes after a relaunch', async () => {
  const device = createScopedTestDevice();
  const firstLaunch = await startTestServices({ device });
  device.network.setOnline(false);
  const id = await importSilentWav(firstLaunch);
  await firstLaunch.close();
  device.network.setOnline(true);

  const secondLaunch = await startTestServices({ device });

  expect((await waitForProcessing(secondLaunch, id)).status).toBe('ready');
});

test.each(['relay_unreachable', 'engine_loading'])('%s is retried after a delay', async (code) => {
  const transcribeAudio = rejectFirstCalls(scriptedAgent.transcribeAudio, createError(code));
  const services = await startTestServices({ agent: { transcribeAudio } });
  const id = await importSilentWav(services);
  expect((await waitForProcessing(services, id)).status).toBe('pending');

  services.device.clock.advanceTime(1_000);

  expect((await waitForProcessing(services, id)).status).toBe('ready');
});

test('the wait reason stays set while an unreachable relay is retried', async () => {
  const getHealth = vi.fn(() => Promise.reject(createError('relay_unreachable')));
  const services = await startTestServices({ agent: { getHealth } });
  await waitForProcessing(services, await importSilentWav(services));
  const waitReasons = new Set();
  services.queue.state.subscribe((state) => waitReasons.add(state.waitReason));

  services.device.clock.advanceTime(30_000);
  await services.queue.waitUntilIdle();

  expect([...waitReasons]).toEqual(['relay_unreachable']);
});

test('no request is sent before Retry-After has elapsed', async () => {
  const transcribeAudio = rejectFirstCalls(
    scriptedAgent.transcribeAudio,
    createError('relay_busy', { retryAfterMs: 20_000 }),
  );
  const services = await startTestServices({ agent: { transcribeAudio } });
  await waitForProcessing(services, await importSilentWav(services));

  services.device.clock.advanceTime(19_999);
  services.device.lifecycle.enterForeground();
  await services.queue.waitUntilIdle();

  expect(transcribeAudio).toHaveBeenCalledTimes(1);
});

test.each(['timeout', 'internal_error', 'invalid_relay_key'])(
  '%s fails the conversation',
  async (code) => {
    const services = await startTestServices({
      agent: { transcribeAudio: () => Promise.reject(createError(code)) },
    });

    const conversation = await waitForProcessing(services, await importSilentWav(services));

    expect(conversation).toMatchObject({
      status: 'failed',
      errorCode: code,
      errorMsg: `test error ${code}`,
    });
  },
);

test('Retry does not repeat a completed step', async () => {
  const transcribeAudio = vi.fn(scriptedAgent.transcribeAudio);
  const analyseTranscript = rejectFirstCalls(
    scriptedAgent.analyseTranscript,
    createError('timeout'),
  );
  const services = await startTestServices({ agent: { transcribeAudio, analyseTranscript } });
  const { id } = await waitForProcessing(services, await importSilentWav(services));

  await retryConversation(services, id);

  expect((await waitForProcessing(services, id)).status).toBe('ready');
  expect(transcribeAudio).toHaveBeenCalledTimes(1);
});

test('invalid analysis JSON is retried once', async () => {
  const analyseTranscript = rejectFirstCalls(
    scriptedAgent.analyseTranscript,
    createError('invalid_response'),
  );
  const services = await startTestServices({ agent: { analyseTranscript } });

  expect((await waitForProcessing(services, await importSilentWav(services))).status).toBe('ready');
});

test('invalid analysis JSON twice fails with the transcript and no insights', async () => {
  const error = createError('invalid_model_output');
  const analyseTranscript = rejectFirstCalls(scriptedAgent.analyseTranscript, error, error);
  const services = await startTestServices({ agent: { analyseTranscript } });

  const { id, status } = await waitForProcessing(services, await importSilentWav(services));

  expect(status).toBe('failed');
  expect(await services.stores.segments.listSegments(id)).toHaveLength(6);
  expect(await services.stores.insights.listInsights(id)).toEqual([]);
});

test('an unknown segmentId is stored as null', async () => {
  const services = await startTestServices({
    agent: {
      async analyseTranscript(request) {
        const response = await scriptedAgent.analyseTranscript(request);
        return { ...response, insights: [{ ...response.insights[0], segmentId: 'unknown' }] };
      },
    },
  });

  const { id } = await waitForProcessing(services, await importSilentWav(services));

  expect(await services.stores.insights.listInsights(id)).toMatchObject([{ segmentId: null }]);
});

test('a late response restores nothing of a deleted conversation', async () => {
  const response = createDeferred();
  const embedTexts = vi.fn((request) =>
    response.promise.then(() => scriptedAgent.embedTexts(request)),
  );
  const services = await startTestServices({ agent: { embedTexts } });
  const id = await importSilentWav(services);
  await vi.waitUntil(() => embedTexts.mock.calls.length > 0, { timeout: 30_000 });

  await deleteConversation(services, id);
  response.resolve();

  expect(await waitForProcessing(services, id)).toBeNull();
  expect(await services.stores.segments.listSegments(id)).toEqual([]);
  expect(await services.stores.insights.listInsights(id)).toEqual([]);
});

async function listStartTimesAfterFailures(errorCodes) {
  const remainingCodes = [...errorCodes];
  const services = await startTestServices({
    agent: {
      getHealth: getHealthWithShortChunks,
      transcribeAudio(request) {
        const code = remainingCodes.shift();
        return code ? Promise.reject(createError(code)) : scriptedAgent.transcribeAudio(request);
      },
    },
  });
  const id = await importSilentWav(services, 100);
  while ((await waitForProcessing(services, id)).status !== 'ready') {
    await retryConversation(services, id);
  }
  return (await services.stores.segments.listSegments(id)).map((segment) => segment.startMs);
}

test('any sequence of failures gives the same transcript as none', async () => {
  const expectedStartTimes = await listStartTimesAfterFailures([]);
  const failureSequences = fc.array(fc.constantFrom(null, 'timeout', 'relay_unreachable'), {
    maxLength: 8,
  });

  await fc.assert(
    fc.asyncProperty(failureSequences, async (errorCodes) => {
      expect(await listStartTimesAfterFailures(errorCodes)).toEqual(expectedStartTimes);
    }),
    { seed: 1, numRuns: 12 },
  );
});

test('a recording is processed while two imports are running', async () => {
  const response = createDeferred();
  const transcribeAudio = vi.fn((request) =>
    response.promise.then(() => scriptedAgent.transcribeAudio(request)),
  );
  const services = await startTestServices({ agent: { transcribeAudio } });
  const recordingId = await loadSampleConversation(services, LAUNCH_PLANNING);
  await importSilentWav(services);
  await importSilentWav(services);
  await vi.waitUntil(() => transcribeAudio.mock.calls.length === 2, { timeout: 30_000 });

  await retryConversation(services, recordingId);

  await expect
    .poll(() => services.stores.conversations.getConversation(recordingId), { timeout: 30_000 })
    .toMatchObject({ status: 'ready' });
  response.resolve();
});
