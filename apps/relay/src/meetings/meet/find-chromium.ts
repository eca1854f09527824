import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `configuredPath`, or else the first Chromium on `PATH`. */
export function findChromium(configuredPath = process.env.CHROMIUM_PATH): string | undefined {
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  return configuredPath || candidates.find((path) => existsSync(path));
}
