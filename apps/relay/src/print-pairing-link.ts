import { createPairingLink } from '@saidso/contracts/pairing';
import { toString as renderQrCode } from 'qrcode';

import type { RelayConfig } from './config';

interface StandardStreams {
  stdin: { isTTY?: boolean };
  stdout: { isTTY?: boolean; write(text: string): unknown };
}

/** Returns false without printing unless both streams are a terminal: the link holds the key. */
export async function printPairingLink(
  config: Pick<RelayConfig, 'PUBLIC_URL' | 'PORT' | 'RELAY_KEY'>,
  { stdin, stdout }: StandardStreams,
): Promise<boolean> {
  if (!stdin.isTTY || !stdout.isTTY) return false;
  const url = config.PUBLIC_URL ?? `http://127.0.0.1:${config.PORT}`;
  const link = createPairingLink({ url, key: config.RELAY_KEY });
  const instruction = config.PUBLIC_URL
    ? "Scan this with your phone's camera to connect Saidso. Anyone who has it can use this relay."
    : "This link works on this computer only. For a phone, set PUBLIC_URL to the relay's HTTPS address.";
  const qrCode = await renderQrCode(link, { type: 'terminal', small: true });
  stdout.write(`\n${instruction}\n\n${qrCode}\n${link}\n\n`);
  return true;
}
