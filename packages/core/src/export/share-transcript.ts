import type { Conversation } from '../conversations/conversation';
import type { Services } from '../services';
import { renderSrt, renderVtt } from './render-subtitles';
import { renderTranscriptText } from './render-transcript-text';
import { shareBytes } from './share-bytes';

export const TRANSCRIPT_FORMATS = ['txt', 'srt', 'vtt'] as const;

export type TranscriptFormat = (typeof TRANSCRIPT_FORMATS)[number];

const RENDERER_BY_FORMAT = {
  txt: { mimeType: 'text/plain', renderSegments: renderTranscriptText },
  srt: { mimeType: 'application/x-subrip', renderSegments: renderSrt },
  vtt: { mimeType: 'text/vtt', renderSegments: renderVtt },
};

export async function shareTranscript(
  { device, stores }: Services,
  { id, title }: Pick<Conversation, 'id' | 'title'>,
  format: TranscriptFormat,
): Promise<void> {
  const { mimeType, renderSegments } = RENDERER_BY_FORMAT[format];
  const bytes = new TextEncoder().encode(renderSegments(await stores.segments.listSegments(id)));
  await shareBytes(device, { name: `${title}.${format}`, mimeType, bytes });
}
