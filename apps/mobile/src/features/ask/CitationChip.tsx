import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Citation } from '@saidso/core/chat/chat-store';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { openMoment } from '../conversation/conversation-route';

export function CitationChip({
  citation: { conversationId, title, segment },
}: {
  citation: Citation;
}): ReactNode {
  const { t } = useTranslation('ask');
  const time = segment && formatTimestamp(segment.startMs);
  return (
    <Chip
      isSelected
      icon={AudioLines}
      className="max-w-60"
      label={time ? `${time} · ${title}` : title}
      aria-label={time ? t('citationAtTime', { title, time }) : t('citation', { title })}
      onPress={() => openMoment(conversationId, segment)}
    />
  );
}
