import type { Notes } from '@saidso/core/notes/notes';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { useDiscardEditsMutation, useSaveNotesMutation } from './notes-queries';

interface EditedNotesBannerProps {
  conversationId: string;
  notes: Notes;
  currentInputKey: string;
}

export function EditedNotesBanner({
  conversationId,
  notes,
  currentInputKey,
}: EditedNotesBannerProps): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const saveMutation = useSaveNotesMutation(conversationId);
  const discardMutation = useDiscardEditsMutation(conversationId);
  const confirmDiscard = useDestructiveConfirmation(
    t('reset.title'),
    t('reset.message'),
    t('common:discard.confirm'),
  );

  return (
    <Banner
      icon={Pencil}
      tone={notes.isStale ? 'warning' : 'secondary'}
      message={t(notes.isStale ? 'staleEdits.message' : 'origin.edited')}
    >
      {notes.isStale && (
        <Button
          size="compact"
          variant="neutral"
          label={t('staleEdits.keep')}
          onPress={() =>
            saveMutation.mutate({ markdown: notes.markdown, inputKey: currentInputKey })
          }
        />
      )}
      <Button
        size="compact"
        variant="neutral"
        label={t('reset.action')}
        onPress={() => void confirmDiscard(discardMutation.mutate)}
      />
    </Banner>
  );
}
