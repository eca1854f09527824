import type { BriefSource } from '@saidso/contracts/brief';
import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Moment } from '@saidso/core/briefs/resolve-moment';
import { normalizeError } from '@saidso/core/errors/app-error';

import { i18n } from '../../locales/i18n';
import { describeError } from '../../providers/describe-error';

export function describeSource(source: BriefSource, moment: Moment | null | undefined): string {
  if (moment) {
    const { conversationTitle, segment } = moment;
    return segment
      ? `${formatTimestamp(segment.startMs)} · ${conversationTitle}`
      : conversationTitle;
  }
  if (source.kind !== 'document') return i18n.t(`prep:sources.${source.kind}`);
  const { name, pageNumber } = source;
  return pageNumber === null ? name : i18n.t('prep:sources.page', { name, pageNumber });
}

export function describeGenerationError(error: unknown): string {
  const { code, details } = normalizeError(error);
  if (code === 'aborted') return i18n.t('prep:brief.generationStopped');
  const { fileName } = details;
  const reason = describeError(error);
  return fileName === undefined ? reason : i18n.t('prep:brief.fileError', { fileName, reason });
}
