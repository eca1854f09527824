import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NOTES_LENGTH, notesEditSchema } from '@saidso/core/notes/edit-notes';
import type { Notes } from '@saidso/core/notes/notes';
import { type ReactNode, useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useKeyboardHeight } from '../../components/KeyboardHeightProvider';
import { NotesText } from './NotesText';
import { navigateBack } from '../../components/navigate-back';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { useVoiceOverAnnouncement } from '../../components/useVoiceOverAnnouncement';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { useSaveNotesMutation } from './notes-queries';

const EDITOR_MODES = ['write', 'preview'] as const;

export function NotesForm({
  conversationId,
  notes,
}: {
  conversationId: string;
  notes: Notes;
}): ReactNode {
  const { t } = useTranslation(['notes', 'common']);
  const [mode, setMode] = useState<(typeof EDITOR_MODES)[number]>('write');
  const saveMutation = useSaveNotesMutation(conversationId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(notesEditSchema),
    defaultValues: { markdown: notes.markdown, inputKey: notes.inputKey },
  });
  const { value: markdown, onChange: setMarkdown } = useController({
    control,
    name: 'markdown',
  }).field;
  const submitForm = handleSubmit((edit) => saveMutation.mutate(edit));

  const error =
    formState.errors.markdown &&
    t('editor.invalid', { maxLength: MAX_NOTES_LENGTH.toLocaleString() });
  const isKeyboardVisible = useKeyboardHeight() > 0;
  useVoiceOverAnnouncement(error);
  useDiscardGuard(formState.isDirty && !saveMutation.isSuccess);
  // Leaves after the render that lifts the discard guard.
  useEffect(() => {
    if (saveMutation.isSuccess) navigateBack();
  }, [saveMutation.isSuccess]);

  return (
    <View className="flex-1 gap-3 px-4 pt-1 pb-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <SegmentedTabs
            tabs={EDITOR_MODES.map((value) => ({ value, label: t(`editor.modes.${value}`) }))}
            value={mode}
            onChange={setMode}
          />
        </View>
        <Button
          isPinned
          size="compact"
          label={t('common:save')}
          isLoading={saveMutation.isPending}
          onPress={() => void submitForm()}
          className="rounded-full px-5"
        />
      </View>
      {mode === 'write' ? (
        <TextInput
          multiline
          aria-label={t('editor.label')}
          textAlignVertical="top"
          value={markdown}
          onChangeText={setMarkdown}
          className="flex-1 rounded-md border border-field-border bg-surface p-3 px-4 font-normal text-base text-foreground focus:border-primary"
        />
      ) : (
        <ScreenScrollView className="p-0">
          <NotesText markdown={markdown} />
        </ScreenScrollView>
      )}
      {(error !== undefined || (mode === 'write' && !isKeyboardVisible)) && (
        <AppText
          accessibilityLiveRegion="polite"
          variant="caption"
          color={error ? 'danger' : 'muted'}
        >
          {error ?? t('editor.hint')}
        </AppText>
      )}
    </View>
  );
}
