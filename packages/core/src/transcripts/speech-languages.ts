/** Each language's own name for itself. Hermes has no `Intl.DisplayNames`. */
const NAME_BY_LANGUAGE_CODE = {
  en: 'English',
  ar: 'العربية',
  bg: 'Български',
  cs: 'Čeština',
  da: 'Dansk',
  de: 'Deutsch',
  el: 'Ελληνικά',
  es: 'Español',
  et: 'Eesti',
  fi: 'Suomi',
  fr: 'Français',
  he: 'עברית',
  hi: 'हिन्दी',
  hr: 'Hrvatski',
  hu: 'Magyar',
  id: 'Bahasa Indonesia',
  it: 'Italiano',
  ja: '日本語',
  ko: '한국어',
  lt: 'Lietuvių',
  lv: 'Latviešu',
  mt: 'Malti',
  nl: 'Nederlands',
  no: 'Norsk',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  ru: 'Русский',
  sk: 'Slovenčina',
  sl: 'Slovenščina',
  sv: 'Svenska',
  th: 'ไทย',
  tr: 'Türkçe',
  uk: 'Українська',
  vi: 'Tiếng Việt',
  yue: '粵語',
  zh: '中文',
};

/** Returns the languages that a user can choose among a speech model's. `*` stands for any. */
export function listSpeechLanguages(modelCodes: string[]): { code: string; name: string }[] {
  return Object.entries(NAME_BY_LANGUAGE_CODE)
    .filter(([code]) => modelCodes.includes(code) || modelCodes.includes('*'))
    .map(([code, name]) => ({ code, name }));
}
