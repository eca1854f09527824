import { pairingSchema } from '@saidso/contracts/pairing';
import { z } from 'zod';

const LOOPBACK_URL_PATTERN = /^http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?(\/|$)/i;

/** ASCII only, because a host in another script can imitate a trusted one. */
const ASCII_PATTERN = /^[\x21-\x7e]+$/;

export interface RelayConnection {
  url: string;
  key: string;
}

function normalizeUrl(text: string): string {
  return (text.includes('://') ? text : `https://${text}`).replace(/\/+$/, '');
}

function isBaseUrl(url: string): boolean {
  return (
    pairingSchema.shape.url.safeParse(url).success && ASCII_PATTERN.test(url) && !/[?#]/.test(url)
  );
}

function isSecureUrl(url: string): boolean {
  return /^https:/i.test(url) || LOOPBACK_URL_PATTERN.test(url);
}

/** Validates a typed or linked connection. Each issue's message is an error code. */
export const relayConnectionSchema = z.object({
  url: z
    .string()
    .trim()
    .overwrite(normalizeUrl)
    .refine(isBaseUrl, { error: 'malformed_relay_url', abort: true })
    .refine(isSecureUrl, 'insecure_relay_url'),
  key: z
    .string()
    .trim()
    .refine((key) => pairingSchema.shape.key.safeParse(key).success, 'malformed_relay_key'),
});

export function getRelayHost({ url }: RelayConnection): string {
  return new URL(url).host;
}
