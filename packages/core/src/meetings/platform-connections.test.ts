import { expect, test, vi } from 'vitest';

import { DAY_MS, startMeetingFixture, ZOOM_LINK } from '../../../../test/support/meeting-fixture';
import { cancelAllBots, disconnectPlatform } from './cancel-bots';
import { scheduleBot } from './schedule-bot';

async function startConnectedFixture(platform = 'zoom') {
  const fixture = await startMeetingFixture();
  await fixture.services.connections.connectPlatform(platform);
  return fixture;
}

test.each(['deny', 'close'])('stays disconnected if the user chooses %s', async (decision) => {
  const { device, services } = await startMeetingFixture();
  device.authBrowser.decision = decision;

  await services.connections.connectPlatform('zoom');

  expect(services.connections.state.getState().zoom).toBe('disconnected');
});

test('rejects a redirect whose state is not that of the request', async () => {
  const { device, services } = await startMeetingFixture();
  device.authBrowser.openAuthSession = async () => 'saidso://sign-in?state=other&ticket=other';

  await expect(services.connections.connectPlatform('zoom')).rejects.toMatchObject({
    code: 'invalid_callback',
  });
});

test.each(['zoom', 'meet'])('refreshes an expired %s token repeatedly', async (platform) => {
  const { clock, services } = await startConnectedFixture(platform);
  const tokens = new Set();

  for (let day = 0; day < 2; day++) {
    clock.advanceTime(DAY_MS);
    await services.connections.callWithToken(platform, async (token) => tokens.add(token));
  }

  expect(tokens.size).toBe(2);
});

test('concurrent calls share one refresh', async () => {
  const { clock, services } = await startConnectedFixture();
  const refreshTokens = vi.spyOn(services.agent, 'refreshTokens');
  const getToken = () => services.connections.callWithToken('zoom', async (token) => token);
  clock.advanceTime(DAY_MS);

  await Promise.all([getToken(), getToken()]);

  expect(refreshTokens).toHaveBeenCalledOnce();
});

test('marks the connection expired when the platform rejects its tokens', async () => {
  const { services, zoom } = await startConnectedFixture();
  zoom.oauth.grants.clear();

  const scheduling = scheduleBot(services, { link: ZOOM_LINK, joinAt: null });

  await expect(scheduling).rejects.toMatchObject({ code: 'invalid_platform_token' });
  expect(services.connections.state.getState().zoom).toBe('expired');
});

test.each(['zoom', 'meet'])('disconnecting %s revokes its grant', async (platform) => {
  const fixture = await startConnectedFixture(platform);

  await disconnectPlatform(fixture.services, platform);

  expect(fixture[platform].oauth.grants.size).toBe(0);
});

test('disconnecting removes the tokens even if the relay is unreachable', async () => {
  const fixture = await startConnectedFixture();

  await fixture.restartRelay(() => disconnectPlatform(fixture.services, 'zoom'));

  expect(await fixture.device.secureStore.getItem('zoom-connection')).toBeNull();
});

test('cancelAllBots leaves no bot on the relay and no grant on the platform', async () => {
  const fixture = await startMeetingFixture();
  await fixture.sendBot(ZOOM_LINK, DAY_MS);

  expect(await cancelAllBots(fixture.services)).toBe(true);

  expect([...fixture.listSpoolFiles(), ...fixture.zoom.oauth.grants]).toEqual([]);
});
