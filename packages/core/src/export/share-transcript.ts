import type { Conversation } from '../conversations/conversation';
import type { Services } from '../services';
import { renderSrt, renderVtt } from './render-subtitles';
import { shareBytes } from './share-bytes';

export const SUBTITLE_FORMATS = ['srt', 'vtt'] as const;

export type SubtitleFormat = (typeof SUBTITLE_FORMATS)[number];

const RENDERER_BY_FORMAT = {
  srt: { mimeType: 'application/x-subrip', renderSubtitles: renderSrt },
  vtt: { mimeType: 'text/vtt', renderSubtitles: renderVtt },
};

export async function shareTranscript(
  { device, stores }: Services,
  { id, title }: Pick<Conversation, 'id' | 'title'>,
  format: SubtitleFormat,
): Promise<void> {
  const { mimeType, renderSubtitles } = RENDERER_BY_FORMAT[format];
  const bytes = new TextEncoder().encode(renderSubtitles(await stores.segments.listSegments(id)));
  await shareBytes(device, { name: `${title}.${format}`, mimeType, bytes });
}
