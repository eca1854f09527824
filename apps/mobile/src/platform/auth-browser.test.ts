import { openAuthSessionAsync } from 'expo-web-browser';

import { authBrowser } from './auth-browser';

jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));

test.each([
  [{ type: 'success', url: 'saidso://sign-in?ticket=1' }, 'saidso://sign-in?ticket=1'],
  [{ type: 'cancel' }, null],
  [{ type: 'dismiss' }, null],
])('the session result %o resolves with %s', async (result, expected) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValueOnce(result);

  expect(await authBrowser.openAuthSession('https://example.test', 'saidso://sign-in')).toBe(
    expected,
  );
});
