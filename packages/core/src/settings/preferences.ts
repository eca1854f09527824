import { noteStyleSchema } from '@saidso/contracts/analyse';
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

export async function readPreferences(store: KeyValueStore): Promise<Preferences> {
  return preferencesSchema.parse(JSON.parse((await store.getItem(PREFERENCES_KEY)) ?? '{}'));
}

export async function updatePreferences(
  store: KeyValueStore,
  changes: Partial<Preferences>,
): Promise<Preferences> {
  const preferences = { ...(await readPreferences(store)), ...changes };
  await store.setItem(PREFERENCES_KEY, JSON.stringify(preferences));
  return preferences;
}
