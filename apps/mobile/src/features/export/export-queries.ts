import type { ExportDocument } from '@saidso/core/export/document';
import { emailDocument } from '@saidso/core/export/email-document';
import { type ExportFormat, shareDocument } from '@saidso/core/export/share-document';
import { saveNotesEmail } from '@saidso/core/notes/notes-email';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';

/** Resolves with null if the user cancels. */
export type DocumentLoader = () => Promise<ExportDocument | null>;

export function useShareDocumentMutation(
  loadDocument: DocumentLoader,
): UseMutationResult<void, Error, ExportFormat> {
  const { t } = useTranslation('share');
  const services = useServices();
  return useMutation({
    async mutationFn(format) {
      const document = await loadDocument();
      if (!document) return;
      await shareDocument(services, document, format);
      if (format === 'clipboard') showToast({ message: t('copied') });
    },
  });
}

/** Calls `onAddressRequired` if no address is saved. Mutate again with the address that the user enters. */
export function useEmailDocumentMutation(
  loadDocument: DocumentLoader,
  onAddressRequired: () => void,
): UseMutationResult<void, Error, { newAddress?: string }> {
  const { t } = useTranslation(['share', 'common']);
  const services = useServices();
  const { dialogs, mailComposer } = services.device;

  async function offerSharing(): Promise<void> {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('email.unavailableTitle'),
      message: t('email.unavailableMessage'),
      confirmLabel: t('email.shareInstead'),
      cancelLabel: t('common:cancel'),
    });
    const document = isConfirmed ? await loadDocument() : null;
    if (document) await shareDocument(services, document, 'text');
  }

  return useMutation({
    async mutationFn({ newAddress }) {
      if (newAddress !== undefined) await saveNotesEmail(services, newAddress);
      if (!(await mailComposer.isAvailable())) return offerSharing();
      const { notesEmail } = await services.stores.settings.getSettings();
      if (!notesEmail) return onAddressRequired();
      const document = await loadDocument();
      if (document) await emailDocument(services, document, notesEmail);
    },
  });
}
