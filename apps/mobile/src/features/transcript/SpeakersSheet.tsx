import type { Segment } from '@saidso/core/transcripts/segment';
import { findSpeakerSample } from '@saidso/core/transcripts/speaker-suggestions';
import { computeSpeakingTimes, isSpeakerLabel } from '@saidso/core/transcripts/speakers';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { SpeakerCard } from './SpeakerCard';
import { SpeakerNameForm } from './SpeakerNameForm';
import { useRenameSpeakerMutation, useSpeakerNamesQuery } from './transcript-queries';

interface SpeakersSheetProps {
  conversationId: string;
  segments: Segment[];
  onClose: () => void;
}

/** Shows who spoke for how long, and asks for each missing name in turn. Mount it to open it. */
export function SpeakersSheet({
  conversationId,
  segments,
  onClose,
}: SpeakersSheetProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { data: knownNames = [] } = useSpeakerNamesQuery();
  const renameMutation = useRenameSpeakerMutation(conversationId);
  const [draft, setDraft] = useState<{ speaker: string; name: string } | null>(null);
  const speakingTimes = useMemo(() => computeSpeakingTimes(segments), [segments]);
  const speakers = speakingTimes.map(({ speaker }) => speaker);
  // A draft ends when its speaker is renamed.
  const { speaker: editedSpeaker, name } =
    draft && speakers.includes(draft.speaker)
      ? draft
      : { speaker: speakers.find(isSpeakerLabel), name: '' };
  // Two speakers with one name cannot be separated again, so a single tap must not join them.
  const candidates = [...new Set([t('speakers.user'), ...knownNames])].filter(
    (candidate) => !speakers.includes(candidate),
  );

  function saveName(oldName: string, newName: string): void {
    if (newName.trim() === oldName) setDraft(null);
    else renameMutation.mutate({ oldName, newName });
  }

  return (
    <FormSheet
      title={t('speakers.title')}
      description={t('speakers.hint')}
      hasUnsavedChanges={name !== ''}
      onClose={onClose}
    >
      {speakingTimes.map(({ speaker, ...speakingTime }) => (
        <SpeakerCard
          key={speaker}
          {...speakingTime}
          speaker={speaker}
          sample={findSpeakerSample(segments, speaker)}
          onRename={() => setDraft({ speaker, name: '' })}
        >
          {speaker === editedSpeaker && (
            <SpeakerNameForm
              name={name}
              candidates={candidates}
              isSaving={renameMutation.isPending}
              onChangeName={(typedName) => setDraft({ speaker, name: typedName })}
              onSave={(newName) => saveName(speaker, newName)}
            />
          )}
        </SpeakerCard>
      ))}
    </FormSheet>
  );
}
