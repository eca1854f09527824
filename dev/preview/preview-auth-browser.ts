import type { AuthBrowser } from '@saidso/core/ports/auth-browser';

const CLOSE_POLL_INTERVAL_MS = 200;

/** A page cannot receive the app's URL scheme, so the dev relay posts the redirect as a message. */
export const previewAuthBrowser: AuthBrowser = {
  async openAuthSession(authorizationUrl, redirectUrl) {
    // The scripted service has no sign-in page.
    if (authorizationUrl.startsWith(redirectUrl)) return authorizationUrl;

    const popup = window.open(authorizationUrl, '_blank', 'popup,width=480,height=640');
    if (!popup) return null;
    let callbackUrl: string | null = null;
    const handleMessage = ({ source, data }: MessageEvent<string>): void => {
      if (source !== popup) return;
      callbackUrl = data;
      popup.close();
    };
    window.addEventListener('message', handleMessage);
    while (!popup.closed) {
      await new Promise((resolve) => setTimeout(resolve, CLOSE_POLL_INTERVAL_MS));
    }
    window.removeEventListener('message', handleMessage);
    return callbackUrl;
  },
};
