import {
  MAX_VOCABULARY_TERM_COUNT,
  MAX_VOCABULARY_TERM_LENGTH,
  vocabularySchema,
} from '@saidso/contracts/transcribe';
import { parseVocabulary } from '@saidso/core/settings/vocabulary';
import BookA from 'lucide-react-native/icons/book-a';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { TextEditSheet } from '../../components/TextEditSheet';
import { useSettingsMutation } from './settings-queries';

const LIMITS = { maxCount: MAX_VOCABULARY_TERM_COUNT, maxLength: MAX_VOCABULARY_TERM_LENGTH };

export function VocabularyRow({ terms }: { terms: string[] }): ReactNode {
  const { t } = useTranslation('settings');
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useSettingsMutation();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={BookA}
        label={t('vocabulary.title')}
        value={t('vocabulary.count', { count: terms.length })}
        trailingIcon={ChevronRight}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextEditSheet
          multiline
          autoCorrect={false}
          title={t('vocabulary.title')}
          description={t('vocabulary.hint')}
          label={t('vocabulary.label')}
          initialText={terms.join('\n')}
          validateText={(text) =>
            vocabularySchema.safeParse(parseVocabulary(text)).success
              ? undefined
              : t('vocabulary.invalid', LIMITS)
          }
          isSaving={mutation.isPending}
          onSave={(text) =>
            mutation.mutate({ vocabulary: parseVocabulary(text) }, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
