import { createNotesDocument } from '@saidso/adapters/presenters/notes-document';
import { refreshNotes } from '@saidso/core/notes/generate-notes';
import { getNotes, loadAnalysis } from '@saidso/core/notes/notes';
import { useTranslation } from 'react-i18next';

import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import type { DocumentLoader } from '../export/export-queries';

/** Updates stale notes before they are sent. Notes that stay stale are sent only if the user confirms. */
export function useNotesDocumentLoader(conversationId: string): DocumentLoader {
  const { t } = useTranslation(['share', 'common']);
  const services = useServices();

  function confirmStaleNotes(message: string): Promise<boolean> {
    return services.device.dialogs.requestConfirmation({
      title: t('staleNotes.title'),
      message,
      confirmLabel: t('staleNotes.confirm'),
      cancelLabel: t('common:cancel'),
    });
  }

  return async () => {
    const failureReason = await refreshNotes(services, conversationId).then(
      () => null,
      describeError,
    );
    const { conversation, insights } = await loadAnalysis(services, conversationId);
    const { markdown, isStale } = getNotes(conversation, insights);
    if (isStale) {
      const message =
        failureReason === null
          ? t('staleNotes.edited')
          : t('staleNotes.failed', { reason: failureReason });
      if (!(await confirmStaleNotes(message))) return null;
    } else if (conversation.status !== 'ready') {
      if (!(await confirmStaleNotes(t('staleNotes.unanalysed')))) return null;
    }
    return createNotesDocument(conversation, markdown);
  };
}
