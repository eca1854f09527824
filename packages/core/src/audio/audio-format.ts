export const AUDIO_FORMATS = ['mp3', 'wav', 'm4a', 'ogg', 'flac', 'aac'] as const;

export type AudioFormat = (typeof AUDIO_FORMATS)[number];

/** The first type of each format is canonical. Document providers also report the others. */
export const MIME_TYPES_BY_AUDIO_FORMAT = {
  mp3: ['audio/mpeg'],
  wav: ['audio/wav', 'audio/x-wav'],
  m4a: ['audio/mp4', 'audio/x-m4a'],
  ogg: ['audio/ogg', 'application/ogg'],
  flac: ['audio/flac', 'audio/x-flac'],
  aac: ['audio/aac', 'audio/aac-adts', 'audio/x-aac'],
} as const satisfies Record<AudioFormat, readonly string[]>;

export const AUDIO_EXTENSION_PATTERN = new RegExp(`\\.(${AUDIO_FORMATS.join('|')})$`, 'i');

/** Apps share audio under names that the user cannot change, such as `Voice note.opus`. */
export function ensureAudioExtension(fileName: string, mimeType: string | null): string {
  const format = AUDIO_FORMATS.find((candidate) =>
    MIME_TYPES_BY_AUDIO_FORMAT[candidate].some((type) => mimeType?.startsWith(type)),
  );
  return format && !AUDIO_EXTENSION_PATTERN.test(fileName) ? `${fileName}.${format}` : fileName;
}
