import { parsePairingLink } from '@saidso/contracts/pairing';
import { SIGN_IN_REDIRECT_URL } from '@saidso/contracts/sign-in';

/** expo-sharing opens the app with this host when another app shares a file. */
const SHARE_LINK_PATTERN = /^[\w+.-]+:\/\/expo-sharing\/?$/;

/** Opens the Hub for shared files, where their import shows. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  // Android also delivers the sign-in redirect to the router. Null keeps the current screen.
  if (path.startsWith(SIGN_IN_REDIRECT_URL)) return null;
  // The router decodes a full link's query twice, which would alter a key that has a `+` or `&`.
  const pairing = parsePairingLink(path);
  if (pairing) return `/pair?${new URLSearchParams(pairing).toString()}`;
  return SHARE_LINK_PATTERN.test(path) ? '/' : path;
}
