import type { Segment } from '@saidso/core/transcripts/segment';
import { listSpeakers } from '@saidso/core/transcripts/speakers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '../../components/FormSheet';
import { SpeakerNameForm } from './SpeakerNameForm';
import {
  useChangeSpeakerMutation,
  useSegmentsQuery,
  useSpeakerNamesQuery,
} from './transcript-queries';

interface ChangeSpeakerSheetProps {
  segment: Segment;
  onClose: () => void;
}

/** Changes the speaker of one segment. Mount it to open it. */
export function ChangeSpeakerSheet({ segment, onClose }: ChangeSpeakerSheetProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { data: segments = [] } = useSegmentsQuery(segment.conversationId);
  const { data: knownNames = [] } = useSpeakerNamesQuery();
  const mutation = useChangeSpeakerMutation(segment.id);
  const [name, setName] = useState('');
  const candidates = new Set([...listSpeakers(segments), t('speakers.user'), ...knownNames]);
  return (
    <FormSheet
      title={t('speakers.changeTitle')}
      description={segment.text}
      hasUnsavedChanges={name !== ''}
      onClose={onClose}
    >
      <SpeakerNameForm
        name={name}
        candidates={[...candidates].filter((candidate) => candidate !== segment.speaker)}
        isSaving={mutation.isPending}
        onChangeName={setName}
        onSave={(newName) => mutation.mutate(newName, { onSuccess: onClose })}
      />
    </FormSheet>
  );
}
