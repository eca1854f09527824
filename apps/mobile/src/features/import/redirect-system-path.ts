/** expo-sharing opens the app with this host when another app shares a file. */
const SHARE_LINK_PATTERN = /^[\w+.-]+:\/\/expo-sharing\/?$/;

/** Opens the Hub for shared files, where their import shows. */
export function redirectSystemPath({ path }: { path: string }): string {
  return SHARE_LINK_PATTERN.test(path) ? '/' : path;
}
