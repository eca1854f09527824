import type { AuthBrowser } from '@saidso/core/ports/auth-browser';

/** Submits the fake platform's consent form, and returns the URL that it redirects to. */
export async function submitConsentForm(authorizationUrl: string, decision = 'allow') {
  const body = new URLSearchParams({ decision });
  const response = await fetch(authorizationUrl, { method: 'POST', body, redirect: 'manual' });
  return response.headers.get('Location')!;
}

export class FakeAuthBrowser implements AuthBrowser {
  decision: 'allow' | 'deny' | 'close' = 'allow';

  async openAuthSession(authorizationUrl: string, redirectUrl: string) {
    if (this.decision === 'close') return null;
    // The scripted service has no sign-in page.
    if (authorizationUrl.startsWith(redirectUrl)) return authorizationUrl;
    const callbackUrl = await submitConsentForm(authorizationUrl, this.decision);
    return (await fetch(callbackUrl, { redirect: 'manual' })).headers.get('Location');
  }
}
