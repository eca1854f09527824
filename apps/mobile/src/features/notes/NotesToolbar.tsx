import type { Conversation } from '@saidso/core/conversations/conversation';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { ExportIndicator } from '../export/ExportIndicator';
import { useDocumentExport } from '../export/useDocumentExport';
import { useIsChangingNoteStyle } from './notes-queries';
import { NotesSheets } from './NotesSheets';
import { useNotesDocumentLoader } from './useNotesDocumentLoader';

export function NotesToolbar({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation(['notes', 'common', 'share']);
  const { id, noteStyle } = conversation;
  const [activeSheet, setActiveSheet] = useState<'style' | 'share' | null>(null);
  const documentExport = useDocumentExport(useNotesDocumentLoader(id));
  const isBusy = useIsChangingNoteStyle(id) || documentExport.isExporting;
  const closeSheet = (): void => setActiveSheet(null);
  const style = t(`common:noteStyles.${noteStyle}`);
  return (
    <View className="flex-row flex-wrap items-center">
      <Chip
        label={style}
        aria-label={t('style.current', { style })}
        trailingIcon={ChevronDown}
        onPress={() => setActiveSheet('style')}
      />
      <View className="ml-auto flex-row gap-1 pl-1">
        <IconButton
          icon={Pencil}
          label={t('editor.title')}
          disabled={isBusy}
          onPress={() => router.navigate({ pathname: '/notes/[id]', params: { id } })}
        />
        <IconButton
          icon={Mail}
          label={t('share:email.shortcut')}
          disabled={isBusy}
          onPress={documentExport.emailDocument}
        />
        {isBusy ? (
          <ExportIndicator />
        ) : (
          <IconButton icon={Share} label={t('share')} onPress={() => setActiveSheet('share')} />
        )}
      </View>
      <NotesSheets
        conversation={conversation}
        activeSheet={activeSheet}
        documentExport={documentExport}
        onClose={closeSheet}
      />
    </View>
  );
}
