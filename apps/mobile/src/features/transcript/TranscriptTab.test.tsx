import type { AgentService } from '@saidso/core/agent/agent-service';
import { AppError } from '@saidso/core/errors/app-error';
import { listSpeakers } from '@saidso/core/transcripts/speakers';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { loadSampleConversation } from '../../../../../dev/samples/load-sample-library';
import { LAUNCH_PLANNING } from '../../../../../dev/samples/sample-conversations';
import { transcribeScripted } from '../../../../../dev/scripted/scripted-transcription';
import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';
import { showKeyboard } from '../../../../../test/support/screens/system-events';

/** The sample's segments start every seven seconds. */
async function openTranscript({
  agent,
  linkedIndex,
}: { agent?: Partial<AgentService>; linkedIndex?: number } = {}) {
  const { device, services, renderRoute } = await startTestApp({ agent });
  const id = await loadSampleConversation(services, LAUNCH_PLANNING);
  const segments = await services.stores.segments.listSegments(id);
  await renderRoute(
    `/conversations/${id}?tab=transcript&segmentId=${segments[linkedIndex ?? -1]?.id ?? ''}`,
  );
  return { id, services, player: device.audioPlayback };
}

async function chooseSegmentAction(name: string) {
  await fireEventAsync(await screen.findByRole('button', { name: /Checkout errors/ }), 'longPress');
  await pressButton(name);
}

test('tapping a segment plays from its start', async () => {
  const { player } = await openTranscript();

  await pressButton(/Checkout errors/);

  await waitFor(() => expect(player.status).toEqual({ isPlaying: true, positionMs: 7000 }));
});

test('a link to a segment makes Play start there', async () => {
  const { player } = await openTranscript({ linkedIndex: 3 });
  await screen.findByText(/Dana will send/);

  await pressButton('Play');

  await waitFor(() => expect(player.status).toEqual({ isPlaying: true, positionMs: 21_000 }));
});

test('the highlight follows the audio', async () => {
  const { player } = await openTranscript();
  await pressButton(/Checkout errors/);
  await waitFor(() => expect(player.status.isPlaying).toBe(true));

  await act(async () => player.listener?.onStatusChange({ isPlaying: true, positionMs: 15_000 }));

  expect(screen.getByRole('button', { name: /the extra two weeks/ })).toHaveProp(
    'aria-current',
    true,
  );
});

test('a screen reader can move the scrubber', async () => {
  await openTranscript();
  const scrubber = await screen.findByLabelText('Playback position');

  await fireEventAsync(scrubber, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(scrubber).toHaveAccessibilityValue({ text: '0:10 of 0:42' });
});

test('Make task opens the editor with the segment', async () => {
  await openTranscript();

  await chooseSegmentAction('Make task');

  expect(await screen.findByDisplayValue(/Checkout errors/)).toBeOnTheScreen();
});

test('Quote saves the segment as an insight', async () => {
  const { id, services } = await openTranscript();

  await chooseSegmentAction('Quote');

  await screen.findByText('Quote saved to Insights');
  expect(await services.stores.insights.listInsights(id)).toContainEqual(
    expect.objectContaining({ kind: 'quote', startMs: 7000 }),
  );
});

test('Correct replaces the text of the segment', async () => {
  await openTranscript();
  await chooseSegmentAction('Correct');

  await fireEventAsync.changeText(
    await screen.findByDisplayValue(/Checkout errors/),
    'Errors tripled.',
  );
  await pressButton('Save');

  expect(await screen.findByText('Errors tripled.')).toBeOnTheScreen();
});

test('a refused language can be transcribed as English', async () => {
  await openTranscript({
    agent: {
      async transcribeAudio(request) {
        if (request.language !== 'en') throw new AppError('unsupported_language', 'not English');
        return transcribeScripted(request);
      },
    },
  });
  await pressButton('Transcribe again');
  await pressButton('Make a new transcript');

  await pressButton('Transcribe as English');

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('the speakers sheet asks for each name in turn', async () => {
  const { id, services } = await openTranscript();
  await pressButton('2 speakers');

  await pressButton('Me');
  await screen.findByRole('button', { name: 'Rename Me' });
  await fillField('Name', 'Ines');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Rename Ines' });
  expect(listSpeakers(await services.stores.segments.listSegments(id))).toEqual(['Me', 'Ines']);
});

test('Change speaker gives one segment to another speaker', async () => {
  await openTranscript();
  await chooseSegmentAction('Change speaker');

  await pressButton('Me');

  expect(await screen.findByRole('button', { name: '3 speakers' })).toBeOnTheScreen();
});

test('a match during playback offers to follow the audio', async () => {
  await openTranscript();
  await pressButton(/Checkout errors/);
  await pressButton('Find in transcript');

  await fillField('Find in transcript', 'Dana');

  expect(await screen.findByRole('button', { name: 'Follow the audio' })).toBeOnTheScreen();
});

test('the player is hidden while the keyboard is visible', async () => {
  await openTranscript();
  await pressButton('Find in transcript');

  await showKeyboard(300);

  expect(screen.queryByLabelText('Playback position')).toBeNull();
});
