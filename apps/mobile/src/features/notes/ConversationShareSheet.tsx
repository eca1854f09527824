import type { Conversation } from '@saidso/core/conversations/conversation';
import { EXPORT_FORMATS, type ExportFormat } from '@saidso/core/export/share-document';
import { TRANSCRIPT_FORMATS } from '@saidso/core/export/share-transcript';
import Captions from 'lucide-react-native/icons/captions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareFormatSheet } from '../export/ShareFormatSheet';
import { useShareTranscriptMutation } from './notes-queries';

interface ConversationShareSheetProps {
  conversation: Conversation;
  isOpen: boolean;
  onSelect: (format: ExportFormat) => void;
  onClose: () => void;
}

/** Offers the notes' formats once there are notes, and the transcript's. */
export function ConversationShareSheet({
  conversation,
  ...sheetProps
}: ConversationShareSheetProps): ReactNode {
  const { t } = useTranslation('share');
  const transcriptMutation = useShareTranscriptMutation(conversation);
  return (
    <ShareFormatSheet
      {...sheetProps}
      formats={conversation.summary === null ? [] : EXPORT_FORMATS}
      extraItems={TRANSCRIPT_FORMATS.map((format) => ({
        icon: Captions,
        label: t(`formats.${format}.label`),
        description: t(`formats.${format}.description`),
        onPress: () => transcriptMutation.mutate(format),
      }))}
    />
  );
}
