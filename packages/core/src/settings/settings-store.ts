/** The settings that reveal something about the user. They are in the encrypted database. */
export interface Settings {
  notesEmail: string | null;
  /** Null lets the relay detect the language. */
  speechLanguage: string | null;
  vocabulary: string[];
}

export interface SettingsStore {
  getSettings(): Promise<Settings>;
  updateSettings(changes: Partial<Settings>): Promise<void>;
}
