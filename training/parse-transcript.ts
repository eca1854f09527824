import { collapseWhitespace } from '@saidso/contracts/plain-text';
import { splitSentences } from '@saidso/relay/text/split-sentences';

/** A WebVTT cue, "Ana Ruiz: text", or a Markdown paragraph, "**Ana Ruiz:** text". */
const SPEAKER_PATTERNS = { vtt: /^([^:]+): /, md: /^\*\*([^*]+):\*\* / };

/** Cue numbers, cue times, and notes such as "\[laughter\]". */
const NON_SPEECH_PATTERN = /^\d+$|^.* --> .*$|\\\[.*?\\\]/g;

interface Utterance {
  speaker: string;
  text: string;
}

/** Returns the sentences of a published transcript. */
export function parseTranscript(source: string, format: 'vtt' | 'md'): Utterance[] {
  const turns: Utterance[] = [];
  for (const line of source.split(/\r?\n/)) {
    const speech = line.replace(NON_SPEECH_PATTERN, '').replaceAll('…', ',');
    const [prefix = '', speaker] = SPEAKER_PATTERNS[format].exec(speech) ?? [];
    if (speaker && speaker !== turns.at(-1)?.speaker) turns.push({ speaker, text: '' });
    const turn = turns.at(-1);
    if (turn) turn.text += ` ${speech.slice(prefix.length)}`;
  }
  return turns.flatMap(({ speaker, text }) =>
    splitSentences(collapseWhitespace(text)).map((sentence) => ({ speaker, text: sentence })),
  );
}
