// Runs Ruff's npm build, so that linting needs no Python environment. `--write` formats the files.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { PositionEncoding, Workspace } from '@astral-sh/ruff-wasm-nodejs';

const DIRECTORY = 'training/network';

const settings = readFileSync(join(DIRECTORY, 'ruff.toml'), 'utf8');
const workspace = Workspace.fromToml(settings, PositionEncoding.Utf16);
const errors: string[] = [];
for (const name of readdirSync(DIRECTORY).filter((fileName) => fileName.endsWith('.py'))) {
  const path = join(DIRECTORY, name);
  const source = readFileSync(path, 'utf8');
  const formattedSource = workspace.format(source);
  if (process.argv.includes('--write')) writeFileSync(path, formattedSource);
  else if (source !== formattedSource) errors.push(`${path} is not formatted; run npm run format`);
  for (const { code, message, start_location: location } of workspace.check(formattedSource))
    errors.push(`${path}:${location.row}: ${code} ${message}`);
}
if (errors.length > 0) throw new Error(errors.join('\n'));
