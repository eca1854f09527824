import { formatTimestamp } from '@saidso/contracts/timestamp';
import {
  MAX_SPEAKER_NAME_LENGTH,
  speakerNameSchema,
  type SpeakingTime,
} from '@saidso/core/transcripts/speakers';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { MenuSheet } from '../../components/MenuSheet';
import { TextEditSheet } from '../../components/TextEditSheet';
import { useRenameSpeakerMutation } from './transcript-queries';

interface SpeakersButtonProps {
  conversationId: string;
  speakingTimes: SpeakingTime[];
}

/** Opens the list of who spoke for how long, in which a speaker can be renamed. */
export function SpeakersButton({ conversationId, speakingTimes }: SpeakersButtonProps): ReactNode {
  const { t } = useTranslation('transcript');
  const [isListOpen, setIsListOpen] = useState(false);
  const [renamedSpeaker, setRenamedSpeaker] = useState<string | null>(null);
  const renameMutation = useRenameSpeakerMutation(conversationId);
  const closeEditor = (): void => setRenamedSpeaker(null);
  const invalidMessage = t('speakers.invalid', { maxLength: MAX_SPEAKER_NAME_LENGTH });
  return (
    <>
      <Chip
        label={t('speakers.count', { count: speakingTimes.length })}
        className="shrink"
        onPress={() => setIsListOpen(true)}
      />
      <MenuSheet
        isOpen={isListOpen}
        title={t('speakers.title')}
        description={t('speakers.hint')}
        onClose={() => setIsListOpen(false)}
        items={speakingTimes.map(({ speaker, durationMs, fraction }) => ({
          icon: UserRound,
          label: speaker,
          description: t('speakers.time', {
            duration: formatTimestamp(durationMs),
            percent: Math.round(fraction * 100),
          }),
          trailingIcon: Pencil,
          onPress: () => setRenamedSpeaker(speaker),
        }))}
      />
      {renamedSpeaker !== null && (
        <TextEditSheet
          selectTextOnFocus
          autoCapitalize="words"
          title={t('speakers.rename')}
          description={t('speakers.renameHint')}
          label={t('speakers.name')}
          initialText={renamedSpeaker}
          validateText={(name) =>
            speakerNameSchema.safeParse(name).success ? undefined : invalidMessage
          }
          isSaving={renameMutation.isPending}
          onSave={(newName) =>
            renameMutation.mutate({ oldName: renamedSpeaker, newName }, { onSuccess: closeEditor })
          }
          onClose={closeEditor}
        />
      )}
    </>
  );
}
