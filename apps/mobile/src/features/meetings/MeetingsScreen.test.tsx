import { AppError } from '@saidso/core/errors/app-error';
import { scheduleBot } from '@saidso/core/meetings/schedule-bot';
import { screen, waitFor } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  startTestApp,
} from '../../../../../test/support/screens/render-app';

const rejectToken = () => Promise.reject(new AppError('invalid_platform_token', 'status 401'));

async function sendAgent(invitation) {
  await fillField('Meeting link or invitation', invitation);
  await pressButton('Send agent now');
}

async function startAppWithScheduledBot() {
  const app = await startTestApp();
  await app.services.connections.connectPlatform('zoom');
  const link = { platform: 'zoom', meetingId: '8412345678' };
  await scheduleBot(app.services, { link, joinAt: new Date('2099-01-01') });
  return app;
}

test('says that the relay has no credentials for a platform', async () => {
  const { renderRoute } = await startTestApp({
    agent: { listPlatforms: async () => ({ platforms: ['meet'] }) },
  });

  await renderRoute('/settings/meetings');

  expect(await screen.findByText(/needs to add its Zoom credentials/)).toBeOnTheScreen();
});

test('refuses a link to another platform, with the reason', async () => {
  const { renderRoute } = await startTestApp();
  await renderRoute('/settings/meetings');

  await sendAgent('https://video.example.test/room/1');

  expect(await screen.findByText(/There is no Zoom or Google Meet link here/)).toBeOnTheScreen();
});

test('offers to reconnect after a 401', async () => {
  const { device, services, renderRoute } = await startTestApp({
    agent: { submitBot: rejectToken },
  });
  await services.connections.connectPlatform('zoom');
  device.authBrowser.decision = 'close';
  await renderRoute('/settings/meetings');

  await sendAgent('zoom.us/j/8412345678');

  expect(await screen.findByRole('button', { name: 'Reconnect Zoom' })).toBeOnTheScreen();
});

test('shows a scheduled bot on the Hub', async () => {
  const { renderRoute } = await startAppWithScheduledBot();

  await renderRoute('/');

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('removes a cancelled bot', async () => {
  const { renderRoute } = await startAppWithScheduledBot();
  await renderRoute('/settings/meetings');

  await pressButton('Cancel');

  await waitFor(() => expect(screen.queryByText('Scheduled')).not.toBeOnTheScreen());
});
