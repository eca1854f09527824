import { notesEmailSchema } from '@saidso/core/notes/notes-email';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Mail from 'lucide-react-native/icons/mail';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { TextEditSheet } from '../../components/TextEditSheet';
import { EMAIL_INPUT_PROPS } from '../export/email-input';
import { useSettingsMutation } from './settings-queries';

function isValidOrEmpty(address: string): boolean {
  return address.trim() === '' || notesEmailSchema.safeParse(address).success;
}

export function NotesEmailRow({ address }: { address: string | null }): ReactNode {
  const { t } = useTranslation(['settings', 'share']);
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useSettingsMutation();
  const closeSheet = (): void => setIsOpen(false);
  return (
    <>
      <ListRow
        icon={Mail}
        label={t('email.title')}
        description={address ?? t('notSet')}
        trailingIcon={ChevronRight}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextEditSheet
          title={t('email.title')}
          description={t('email.hint')}
          label={t('email.label')}
          {...EMAIL_INPUT_PROPS}
          initialText={address ?? ''}
          validateText={(text) =>
            isValidOrEmpty(text) ? undefined : t('share:email.invalidAddress')
          }
          isSaving={mutation.isPending}
          onSave={(text) =>
            mutation.mutate({ notesEmail: text.trim() || null }, { onSuccess: closeSheet })
          }
          onClose={closeSheet}
        />
      )}
    </>
  );
}
