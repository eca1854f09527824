import { z } from 'zod';

const PAIRING_LINK_PREFIX = 'saidso://pair?';

/** The key travels in a header, which cannot carry other characters. */
export const RELAY_KEY_PATTERN = /^[\x21-\x7e]+$/;

/** The query parameters of a pairing link. A link is untrusted: the user must confirm its host. */
export const pairingSchema = z.object({
  // Text before an `@` could pass for the host.
  url: z.url({ protocol: /^https?$/ }).regex(/^[^@\\]*$/),
  key: z.string().regex(RELAY_KEY_PATTERN),
});

type Pairing = z.infer<typeof pairingSchema>;

export function createPairingLink({ url, key }: Pairing): string {
  return `${PAIRING_LINK_PREFIX}url=${encodeURIComponent(url)}&key=${encodeURIComponent(key)}`;
}

/** Returns `undefined` if `link` is not a valid pairing link. */
export function parsePairingLink(link: string): Pairing | undefined {
  if (!link.startsWith(PAIRING_LINK_PREFIX)) return undefined;
  const parameters = new URLSearchParams(link.slice(PAIRING_LINK_PREFIX.length));
  return pairingSchema.safeParse({ url: parameters.get('url'), key: parameters.get('key') }).data;
}
