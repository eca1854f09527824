import nativeBrowser from 'expo-web-browser/build/ExpoWebBrowser';
import { AppState, Linking, Platform } from 'react-native';

import { authBrowser } from './auth-browser';

jest.mock('expo-web-browser/build/ExpoWebBrowser', () => ({
  openAuthSessionAsync: jest.fn(),
  openBrowserAsync: async () => ({ type: 'opened' }),
}));

const CALLBACK_URL = 'saidso://sign-in?ticket=1';

function openAuthSession() {
  return authBrowser.openAuthSession('https://example.test', 'saidso://sign-in');
}

/** Calls the listener that was last added to one of React Native's mocked modules. */
function emitEvent(emitter: typeof AppState | typeof Linking, event: unknown) {
  const [, listener] = emitter.addEventListener.mock.lastCall;
  listener(event);
}

if (Platform.OS === 'ios') {
  test.each([
    [{ type: 'success', url: CALLBACK_URL }, CALLBACK_URL],
    [{ type: 'cancel', url: null }, null],
  ])('the session result %o resolves with %s', async (result, expected) => {
    nativeBrowser.openAuthSessionAsync.mockResolvedValueOnce(result);

    expect(await openAuthSession()).toBe(expected);
  });
} else {
  test('resolves with the link that returns the user to the app', async () => {
    const urlPromise = openAuthSession();

    emitEvent(Linking, { url: CALLBACK_URL });
    emitEvent(AppState, 'active');

    expect(await urlPromise).toBe(CALLBACK_URL);
  });

  test('resolves with null if the user returns without a link', async () => {
    const urlPromise = openAuthSession();

    emitEvent(AppState, 'active');

    expect(await urlPromise).toBeNull();
  });
}
