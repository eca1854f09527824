import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { ExportIndicator } from '../export/ExportIndicator';
import { useDocumentExport } from '../export/useDocumentExport';
import { NotesSheets } from '../notes/NotesSheets';
import { useNotesDocumentLoader } from '../notes/useNotesDocumentLoader';
import { ChangeDateSheet } from './ChangeDateSheet';
import { useDeleteMutation } from './conversation-queries';
import { RenameSheet } from './RenameSheet';

type SheetName = 'menu' | 'rename' | 'date' | 'style' | 'share';

export function ConversationMenu({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['conversation', 'common', 'notes', 'share']);
  const { id, summary, isTranscribed, status } = conversation;
  const [activeSheet, setActiveSheet] = useState<SheetName | null>(null);
  const loadDocument = useNotesDocumentLoader(id);
  const documentExport = useDocumentExport(loadDocument);
  const deleteMutation = useDeleteMutation(id);
  const closeSheet = (): void => setActiveSheet(null);

  const confirmDeletion = useDestructiveConfirmation(t('deletion.title'), t('deletion.message'));

  const hasNotes = summary !== null;
  // A conversation that is ready without notes had no speech.
  const hasTranscript = hasNotes || (isTranscribed && status !== 'ready');
  const items: (MenuItem | false)[] = [
    { icon: Pencil, label: t('rename.action'), onPress: () => setActiveSheet('rename') },
    { icon: Calendar, label: t('date.action'), onPress: () => setActiveSheet('date') },
    {
      icon: NotebookText,
      label: t('notes:style.action'),
      onPress: () => setActiveSheet('style'),
    },
    hasNotes && {
      icon: FileDown,
      label: t('share:exportPdf'),
      onPress: () => documentExport.shareDocument('pdf'),
    },
    hasTranscript && {
      icon: Share,
      label: t('share:share'),
      onPress: () => setActiveSheet('share'),
    },
    hasNotes && {
      icon: Mail,
      label: t('share:email.action'),
      onPress: documentExport.emailDocument,
    },
    hasTranscript && {
      icon: MessageCircle,
      label: t('notes:askAbout'),
      onPress: () => router.dismissTo({ pathname: '/ask', params: { conversationId: id } }),
    },
    {
      icon: Trash,
      label: t('common:delete'),
      isDestructive: true,
      onPress: () => void confirmDeletion(deleteMutation.mutate),
    },
  ];

  return (
    <>
      {documentExport.isExporting ? (
        <ExportIndicator />
      ) : (
        <IconButton icon={Ellipsis} label={t('menu')} onPress={() => setActiveSheet('menu')} />
      )}
      <MenuSheet
        isOpen={activeSheet === 'menu'}
        title={conversation.title}
        onClose={closeSheet}
        items={items.filter((item) => item !== false)}
      />
      {activeSheet === 'rename' && <RenameSheet conversation={conversation} onClose={closeSheet} />}
      {activeSheet === 'date' && (
        <ChangeDateSheet conversation={conversation} onClose={closeSheet} />
      )}
      <NotesSheets
        conversation={conversation}
        activeSheet={activeSheet}
        documentExport={documentExport}
        onClose={closeSheet}
      />
    </>
  );
}
