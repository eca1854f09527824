import type { Conversation } from '@saidso/core/conversations/conversation';
import type { ReactNode } from 'react';

import { EmailAddressSheet } from '../export/EmailAddressSheet';
import type { DocumentExport } from '../export/useDocumentExport';
import { ConversationShareSheet } from './ConversationShareSheet';
import { NoteStyleSheet } from './NoteStyleSheet';

interface NotesSheetsProps {
  conversation: Conversation;
  /** Any name but `style` or `share` opens neither sheet. */
  activeSheet: string | null;
  documentExport: DocumentExport;
  onClose: () => void;
}

export function NotesSheets({
  activeSheet,
  documentExport: { shareDocument, addressSheetProps },
  ...sheetProps
}: NotesSheetsProps): ReactNode {
  return (
    <>
      <NoteStyleSheet {...sheetProps} isOpen={activeSheet === 'style'} />
      <ConversationShareSheet
        {...sheetProps}
        isOpen={activeSheet === 'share'}
        onSelect={shareDocument}
      />
      {addressSheetProps && <EmailAddressSheet {...addressSheetProps} />}
    </>
  );
}
