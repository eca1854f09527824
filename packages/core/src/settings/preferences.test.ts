import { expect, test } from 'vitest';

import { MemoryKeyValueStore } from '../../../../test/support/device/fake-ports';
import { readPreferences, updatePreferences } from './preferences';

test('concurrent updates keep both changes', async () => {
  const store = new MemoryKeyValueStore();

  await Promise.all([
    updatePreferences(store, { appearance: 'dark' }),
    updatePreferences(store, { defaultNoteStyle: 'study' }),
  ]);

  expect(await readPreferences(store)).toMatchObject({
    appearance: 'dark',
    defaultNoteStyle: 'study',
  });
});
