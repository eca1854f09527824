import { zodResolver } from '@hookform/resolvers/zod';
import {
  MAX_ATTENDEES_NOTE_LENGTH,
  MAX_GOAL_LENGTH,
  MAX_MEETING_TITLE_LENGTH,
} from '@saidso/contracts/brief';
import type { Brief } from '@saidso/core/briefs/brief';
import { BRIEF_DOCUMENT_LIMITS, pickDocuments } from '@saidso/core/briefs/brief-documents';
import { type BriefInput, briefInputSchema, saveBrief } from '@saidso/core/briefs/save-brief';
import { useMutation } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../components/ActionBar';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DateField } from '../../components/DateField';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { useServices } from '../../providers/services-context';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { AttachmentsField, useIsImportingAttachments } from '../attachments/AttachmentsField';
import type { AttachmentPicker } from '../attachments/useDefaultPickers';
import { LinkedConversationsField } from './LinkedConversationsField';

const EMPTY_INPUT: BriefInput = {
  meetingTitle: '',
  meetingAt: null,
  goal: '',
  attendeesNote: '',
  linkedConversationIds: [],
  documents: [],
};

interface BriefFormProps {
  brief?: Brief;
  /** Runs in an effect, so it must be a stable function. */
  onSaved: (id: string) => void;
}

export function BriefForm({ brief, onSaved }: BriefFormProps): ReactNode {
  const { t } = useTranslation('prep');
  const services = useServices();
  const isImporting = useIsImportingAttachments();
  const saveMutation = useMutation({
    mutationFn: (input: BriefInput) => saveBrief(services, input, brief),
  });
  const savedId = saveMutation.data;

  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(briefInputSchema),
    defaultValues: brief ?? EMPTY_INPUT,
  });
  const meetingAt = useController({ control, name: 'meetingAt' }).field;
  const documents = useController({ control, name: 'documents' }).field;
  const links = useController({ control, name: 'linkedConversationIds' }).field;
  const meetingTexts = useWatch({ control, name: ['meetingTitle', 'goal', 'attendeesNote'] });
  const submitForm = handleSubmit((input) => saveMutation.mutate(input));

  useDiscardGuard((formState.isDirty || isImporting) && savedId === undefined);
  // Navigating in an effect releases the discard guard first.
  useEffect(() => {
    if (savedId !== undefined) onSaved(savedId);
  }, [savedId, onSaved]);

  const documentPicker: AttachmentPicker = {
    label: t('form.addDocument'),
    icon: Paperclip,
    pickAttachments: (existingCount) => pickDocuments(services, existingCount),
  };

  return (
    <>
      <ScreenScrollView className="gap-5">
        <ControlledTextField
          control={control}
          name="meetingTitle"
          label={t('form.meetingTitle')}
          placeholder={t('form.meetingTitlePlaceholder')}
          error={formState.errors.meetingTitle && t('form.meetingTitleError')}
          maxLength={MAX_MEETING_TITLE_LENGTH}
        />
        <DateField
          mode="datetime"
          label={t('form.date')}
          addLabel={t('form.addDate')}
          value={meetingAt.value}
          onChange={meetingAt.onChange}
          getInitialValue={() => startOfHour(addDays(services.device.clock.getCurrentTime(), 1))}
        />
        <ControlledTextField
          multiline
          control={control}
          name="goal"
          label={t('form.goal')}
          placeholder={t('form.goalPlaceholder')}
          hint={t('form.goalHint')}
          error={formState.errors.goal && t('form.goalError')}
          maxLength={MAX_GOAL_LENGTH}
        />
        <ControlledTextField
          multiline
          control={control}
          name="attendeesNote"
          label={t('form.attendees')}
          placeholder={t('form.attendeesPlaceholder')}
          maxLength={MAX_ATTENDEES_NOTE_LENGTH}
        />
        <LinkedConversationsField
          meetingText={meetingTexts.join('\n')}
          value={links.value}
          onChange={links.onChange}
        />
        <AttachmentsField
          limits={BRIEF_DOCUMENT_LIMITS}
          pickers={[documentPicker]}
          value={documents.value}
          onChange={documents.onChange}
        />
      </ScreenScrollView>
      <ActionBar
        primary={{
          icon: Sparkles,
          label: t(brief ? 'form.update' : 'form.generate'),
          disabled: isImporting,
          isLoading: saveMutation.isPending || saveMutation.isSuccess,
          onPress: () => void submitForm(),
        }}
      />
    </>
  );
}
