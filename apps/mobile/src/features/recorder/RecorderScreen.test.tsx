import { AppError } from '@saidso/core/errors/app-error';
import { updatePreferences } from '@saidso/core/settings/preferences';
import { act, screen } from '@testing-library/react-native';

import { recordAudio } from '../../../../../test/support/recording';
import {
  pressButton,
  pressControl,
  startTestApp,
} from '../../../../../test/support/screens/render-app';

const DECISION = 'We decided to move the launch to March 14.';

async function startRecording(options?: Parameters<typeof startTestApp>[0]) {
  const app = await startTestApp(options);
  await updatePreferences(app.device.preferences, { hasSeenConsentReminder: true });
  await app.renderRoute('/');
  await pressButton('Record');
  await screen.findByRole('button', { name: 'Stop' });
  return { ...app, recordFor: (ms: number) => act(() => recordAudio(app.device, ms)) };
}

test('check 2: a spoken decision appears live, and under Insights after Stop', async () => {
  const { recordFor } = await startRecording();
  await recordFor(4_000);
  expect(await screen.findByTestId('final-text')).toHaveTextContent(DECISION);
  await recordFor(56_000);

  await pressButton('Stop');

  await screen.findByRole('heading', { name: 'Launch planning' });
  await pressControl('tab', /Insights/);
  expect(await screen.findByRole('heading', { name: /Decisions/ })).toBeOnTheScreen();
  expect(screen.getAllByText(DECISION, { exact: false })[0]).toBeOnTheScreen();
});

test('check 3: a denied microphone is explained, and creates no conversation', async () => {
  const { device, services, renderRoute } = await startTestApp();
  device.microphone.isPermissionGranted = false;
  await renderRoute('/');

  await pressButton('Record');
  await pressButton('Open Settings');

  expect(screen.getByText('Saidso needs the microphone')).toBeOnTheScreen();
  expect(device.microphone.settingsOpenCount).toBe(1);
  expect(await services.stores.recordings.listUnfinishedIds()).toEqual([]);
});

test('check 9: an offline recording is pending until the connection returns', async () => {
  const { device, recordFor } = await startRecording();
  device.network.setOnline(false);
  await recordFor(6_000);
  expect(await screen.findByText('Transcript will be created when online.')).toBeOnTheScreen();

  await pressButton('Stop');
  await screen.findByRole('tab', { name: 'Summary' });
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  act(() => device.network.setOnline(true));

  expect(await screen.findByText('Ready')).toBeOnTheScreen();
});

test('the first recording starts only after the consent reminder', async () => {
  const { device, renderRoute } = await startTestApp();
  await renderRoute('/record');
  await screen.findByText('Ask before you record');
  expect(device.microphone.isRecording).toBe(false);

  await pressButton('Start recording');

  expect(await screen.findByRole('button', { name: 'Stop' })).toBeOnTheScreen();
});

test('a permission granted in the system settings is noticed on return', async () => {
  const { device, renderRoute } = await startTestApp();
  device.microphone.isPermissionGranted = false;
  await renderRoute('/record');
  await pressButton('Open Settings');

  device.microphone.isPermissionGranted = true;
  act(() => device.lifecycle.enterForeground());

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test('the timer continues after Pause and Resume', async () => {
  const { recordFor } = await startRecording();
  await recordFor(2_000);

  await pressButton('Pause');
  await screen.findByText('Paused');
  await recordFor(30_000);
  await pressButton('Resume');
  await screen.findByRole('button', { name: 'Pause' });
  await recordFor(3_000);

  expect(screen.getByRole('timer')).toHaveTextContent('0:05');
});

test('an interruption is shown', async () => {
  const { device, recordFor } = await startRecording();

  device.microphone.startCall();
  await recordFor(100);

  expect(await screen.findByText(/A call or another app has the microphone/)).toBeOnTheScreen();
});

test('a notification is pending for as long as an interruption lasts', async () => {
  const { device, recordFor } = await startRecording();
  await device.notifications.requestPermission();
  device.microphone.startCall();
  await recordFor(100);
  expect(await device.notifications.listPendingNotifications()).toHaveLength(1);

  device.microphone.endCall();
  await recordFor(2_000);

  expect(await device.notifications.listPendingNotifications()).toEqual([]);
});

test('a mark is shown in the transcript', async () => {
  const { recordFor } = await startRecording();
  await recordFor(12_000);

  await pressButton('Mark');
  await screen.findByText('1 mark');
  await pressButton('Stop');
  await pressControl('tab', 'Transcript');

  expect(await screen.findByRole('button', { name: 'Marked at 0:12' })).toBeOnTheScreen();
});

test('a missing relay is shown while the recording continues', async () => {
  const error = new AppError('relay_not_configured', 'No relay URL and key are stored');
  const { device, recordFor } = await startRecording({
    agent: { transcribeAudio: () => Promise.reject(error) },
  });

  await recordFor(1_000);

  expect(await screen.findByText(/No relay is connected yet/)).toBeOnTheScreen();
  expect(device.microphone.isRecording).toBe(true);
});

test('a recording continues on other screens, which lead back to it', async () => {
  // The scripted reply parses the audio, and would arrive just after the last press's `act` scope.
  const transcribeAudio = jest.fn().mockResolvedValue({ segments: [] });
  const { recordFor } = await startRecording({ agent: { transcribeAudio } });

  await pressButton('Back');
  await recordFor(7_000);
  await pressButton(/Return to recording/);

  expect(await screen.findByRole('timer')).toHaveTextContent('0:07');
});

test('Discard deletes the recording and returns to the Hub', async () => {
  const { recordFor } = await startRecording();
  await recordFor(2_000);

  await pressButton('Discard recording');

  expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
});
