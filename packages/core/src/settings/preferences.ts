import { noteStyleSchema } from '@saidso/contracts/analyse';
import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { KeyValueStore } from '../ports/key-value-store';

export const PREFERENCES_KEY = 'preferences';

export const APPEARANCES = ['system', 'light', 'dark'] as const;

/** Stored unencrypted, so no field may reveal anything about the user. */
export const preferencesSchema = z.object({
  appearance: z.enum(APPEARANCES).catch('system'),
  defaultNoteStyle: noteStyleSchema.catch('general'),
  hasSeenConsentReminder: z.boolean().catch(false),
  speaksQuestions: z.boolean().catch(false),
});

export type Preferences = z.infer<typeof preferencesSchema>;

/** All fields share one item, so overlapping updates would overwrite each other. */
const updateMutex = new Mutex();

export async function readPreferences(store: KeyValueStore): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await store.getItem(PREFERENCES_KEY)) ?? '{}'));
}

export function updatePreferences(
  store: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  return updateMutex.runExclusive(async () => {
    const preferences = { ...(await readPreferences(store)), ...changes };
    await store.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
    return preferences;
  });
}
