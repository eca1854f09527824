import { listSpeechLanguages } from '@saidso/core/transcripts/speech-languages';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSpeechLanguagesQuery } from '../transcript/transcript-queries';
import { ChoiceRow } from './ChoiceRow';
import { useSettingsMutation } from './settings-queries';

export function SpeechLanguageRow({ languageCode }: { languageCode: string | null }): ReactNode {
  const { t } = useTranslation('settings');
  const { data: modelCodes = [] } = useSpeechLanguagesQuery();
  const mutation = useSettingsMutation();
  // The current choice stays listed while the relay is unreachable.
  const languages = listSpeechLanguages([...modelCodes, languageCode ?? 'en']);
  return (
    <ChoiceRow
      icon={Languages}
      title={t('language.title')}
      description={t('language.hint')}
      options={[
        { value: null, label: t('language.automatic') },
        ...languages.map(({ code, name }) => ({ value: code, label: name })),
      ]}
      value={languageCode}
      onChange={(speechLanguage) => mutation.mutate({ speechLanguage })}
    />
  );
}
