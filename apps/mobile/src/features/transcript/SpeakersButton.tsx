import type { Segment } from '@saidso/core/transcripts/segment';
import { listSpeakers } from '@saidso/core/transcripts/speakers';
import UsersRound from 'lucide-react-native/icons/users-round';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { SpeakersSheet } from './SpeakersSheet';

interface SpeakersButtonProps {
  conversationId: string;
  segments: Segment[];
}

export function SpeakersButton({ conversationId, segments }: SpeakersButtonProps): ReactNode {
  const { t } = useTranslation('transcript');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const count = useMemo(() => listSpeakers(segments).length, [segments]);
  if (count === 0) return null;
  return (
    <>
      <Chip
        icon={UsersRound}
        label={t('speakers.count', { count })}
        className="shrink"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <SpeakersSheet
          conversationId={conversationId}
          segments={segments}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
