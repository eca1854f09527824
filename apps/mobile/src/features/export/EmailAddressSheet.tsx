import { notesEmailSchema } from '@saidso/core/notes/notes-email';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TextEditSheet } from '../../components/TextEditSheet';
import { EMAIL_INPUT_PROPS } from './email-input';

export interface EmailAddressSheetProps {
  isSaving: boolean;
  onSave: (address: string) => void;
  onClose: () => void;
}

export function EmailAddressSheet(props: EmailAddressSheetProps): ReactNode {
  const { t } = useTranslation('share');
  return (
    <TextEditSheet
      title={t('email.addressTitle')}
      description={t('email.addressHint')}
      label={t('email.addressLabel')}
      {...EMAIL_INPUT_PROPS}
      initialText=""
      validateText={(address) =>
        notesEmailSchema.safeParse(address).success ? undefined : t('email.invalidAddress')
      }
      {...props}
    />
  );
}
