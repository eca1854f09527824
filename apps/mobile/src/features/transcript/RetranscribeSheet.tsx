import type { Conversation } from '@saidso/core/conversations/conversation';
import { listSpeechLanguages } from '@saidso/core/transcripts/speech-languages';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ChoiceField } from '../../components/ChoiceField';
import { useRetranscribeMutation, useSpeechLanguagesQuery } from './transcript-queries';

const AUTOMATIC_LANGUAGE = 'automatic';

interface RetranscribeSheetProps {
  conversation: Conversation;
  onClose: () => void;
}

export function RetranscribeSheet({ conversation, onClose }: RetranscribeSheetProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { data: languageCodes = ['en'] } = useSpeechLanguagesQuery();
  const [language, setLanguage] = useState(conversation.requestedLanguage ?? AUTOMATIC_LANGUAGE);
  const mutation = useRetranscribeMutation(conversation.id);
  return (
    <BottomSheet
      isOpen
      title={t('retranscription.action')}
      description={t('retranscription.hint')}
      action={{
        label: t('retranscription.start'),
        isLoading: mutation.isPending,
        onPress: () =>
          mutation.mutate(language === AUTOMATIC_LANGUAGE ? null : language, {
            onSuccess: onClose,
          }),
      }}
      onClose={onClose}
    >
      <ChoiceField
        label={t('retranscription.language')}
        options={[
          { value: AUTOMATIC_LANGUAGE, label: t('retranscription.automatic') },
          ...listSpeechLanguages(languageCodes).map(({ code, name }) => ({
            value: code,
            label: name,
          })),
        ]}
        value={language}
        onChange={setLanguage}
      />
    </BottomSheet>
  );
}
