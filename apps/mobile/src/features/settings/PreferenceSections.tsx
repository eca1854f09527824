import { noteStyleSchema } from '@saidso/contracts/analyse';
import { APPEARANCES } from '@saidso/core/settings/preferences';
import type { Settings } from '@saidso/core/settings/settings-store';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { usePreferencesMutation, usePreferencesQuery } from '../../providers/preferences-queries';
import { ChoiceRow } from './ChoiceRow';
import { NotesEmailRow } from './NotesEmailRow';
import { SpeechLanguageRow } from './SpeechLanguageRow';
import { VocabularyRow } from './VocabularyRow';

export function PreferenceSections({ settings }: { settings: Settings }): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const { data: preferences } = usePreferencesQuery();
  const mutation = usePreferencesMutation();
  return (
    <>
      <Section title={t('groups.notes')}>
        <ListGroup>
          <ChoiceRow
            icon={NotebookText}
            title={t('noteStyle')}
            options={noteStyleSchema.options.map((value) => ({
              value,
              label: t(`common:noteStyles.${value}`),
            }))}
            value={preferences?.defaultNoteStyle}
            onChange={(defaultNoteStyle) => mutation.mutate({ defaultNoteStyle })}
          />
          <NotesEmailRow address={settings.notesEmail} />
        </ListGroup>
      </Section>
      <Section title={t('groups.speech')}>
        <ListGroup>
          <SpeechLanguageRow languageCode={settings.speechLanguage} />
          <VocabularyRow terms={settings.vocabulary} />
        </ListGroup>
      </Section>
      <Section title={t('groups.display')}>
        <ListGroup>
          <ChoiceRow
            icon={SunMoon}
            title={t('appearance.title')}
            options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
            value={preferences?.appearance}
            onChange={(appearance) => mutation.mutate({ appearance })}
          />
        </ListGroup>
      </Section>
    </>
  );
}
