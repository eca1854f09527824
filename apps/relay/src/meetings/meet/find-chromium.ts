import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns `configuredPath` if it exists. Without one, returns the first Chromium on `PATH`. */
export function findChromium(configuredPath = process.env.CHROMIUM_PATH): string | undefined {
  if (configuredPath) return existsSync(configuredPath) ? configuredPath : undefined;
  const candidates = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)));
  return candidates.find((path) => existsSync(path));
}
