import type { ExportFormat } from '@saidso/core/export/share-document';
import { useState } from 'react';

import type { EmailAddressSheetProps } from './EmailAddressSheet';
import {
  type DocumentLoader,
  useEmailDocumentMutation,
  useShareDocumentMutation,
} from './export-queries';

export interface DocumentExport {
  isExporting: boolean;
  shareDocument: (format: ExportFormat) => void;
  emailDocument: () => void;
  /** Set while the email waits for an address. */
  addressSheetProps: EmailAddressSheetProps | null;
}

export function useDocumentExport(loadDocument: DocumentLoader): DocumentExport {
  const [isAddressRequired, setIsAddressRequired] = useState(false);
  const shareMutation = useShareDocumentMutation(loadDocument);
  const emailMutation = useEmailDocumentMutation(loadDocument, () => setIsAddressRequired(true));
  const closeSheet = (): void => setIsAddressRequired(false);
  const sheetProps: EmailAddressSheetProps = {
    isSaving: emailMutation.isPending,
    // The sheet outlives the composer, because iOS cannot present from a closing modal.
    onSave: (newAddress) => emailMutation.mutate({ newAddress }, { onSuccess: closeSheet }),
    onClose: closeSheet,
  };
  return {
    isExporting: shareMutation.isPending || emailMutation.isPending,
    shareDocument: shareMutation.mutate,
    emailDocument: () => emailMutation.mutate({}),
    addressSheetProps: isAddressRequired ? sheetProps : null,
  };
}
