import type { Settings, SettingsStore } from '@saidso/core/settings/settings-store';

import type { Database } from '../database';
import { settings } from '../schema/settings';

const SETTINGS_ROW_ID = 1;

const DEFAULT_SETTINGS: Settings = {
  notesEmail: null,
  speechLanguage: null,
  vocabulary: [],
};

export function createSettingsStore(database: Database): SettingsStore {
  return {
    async getSettings() {
      const [row] = await database.reader.select().from(settings);
      return row ?? DEFAULT_SETTINGS;
    },

    async updateSettings(changes) {
      await database.runTransaction(['settings'], (transaction) =>
        transaction
          .insert(settings)
          .values({ ...changes, id: SETTINGS_ROW_ID })
          .onConflictDoUpdate({ target: settings.id, set: changes }),
      );
    },
  };
}
