import type { AuthBrowser } from '@saidso/core/ports/auth-browser';
import { openAuthSessionAsync } from 'expo-web-browser';

export const authBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl, redirectUrl) {
    const result = await openAuthSessionAsync(authorizationUrl, redirectUrl);
    return result.type === 'success' ? result.url : null;
  },
};
