// Run after `npm run build`. Fails if a production bundle holds a module from dev/ or test/.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';

for (const platform of ['ios', 'android']) {
  const directory = `apps/mobile/dist/_expo/static/js/${platform}`;
  const sources: string[] = readdirSync(directory)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(`${directory}/${name}`, 'utf8')).sources)
    .filter((source) => !source.includes('node_modules'));

  assert.ok(
    sources.some((source) => source.endsWith('processing-queue.ts')),
    `${platform}: the source map lists no app module`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|test)\/|\.test\./.test(source)),
    [],
  );
  console.log(`${platform}: ${sources.length} app modules, none from dev/ or test/`);
}
