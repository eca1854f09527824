export interface AuthBrowser {
  /** Resolves with the first URL that starts with `redirectUrl`, or null if the user cancels. */
  openAuthSession(authorizationUrl: string, redirectUrl: string): Promise<string | null>;
}
