import { formatTimestamp } from '@saidso/contracts/timestamp';
import {
  MAX_SEGMENT_TEXT_LENGTH,
  segmentTextSchema,
} from '@saidso/core/transcripts/correct-segment';
import type { Segment } from '@saidso/core/transcripts/segment';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { TextEditSheet } from '../../components/TextEditSheet';
import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';
import { openNewTask } from '../tasks/task-route';
import { ChangeSpeakerSheet } from './ChangeSpeakerSheet';
import { useCorrectSegmentMutation, useQuoteSegmentMutation } from './transcript-queries';

interface SegmentMenuProps {
  segment: Segment;
  isOpen: boolean;
  onClose: () => void;
}

export function SegmentMenu({ segment, isOpen, onClose }: SegmentMenuProps): ReactNode {
  const { t } = useTranslation('transcript');
  const { clipboard } = useServices().device;
  const [editedField, setEditedField] = useState<'text' | 'speaker' | null>(null);
  const copyMutation = useMutation({
    mutationFn: () => clipboard.copyText(segment.text),
    onSuccess: () => showToast({ message: t('segment.copied') }),
  });
  const quoteMutation = useQuoteSegmentMutation(segment.id);
  const correctMutation = useCorrectSegmentMutation(segment.id);
  const closeEditor = (): void => setEditedField(null);
  const invalidMessage = t('correction.invalid', { maxLength: MAX_SEGMENT_TEXT_LENGTH });
  return (
    <>
      <MenuSheet
        isOpen={isOpen}
        title={[segment.speaker, formatTimestamp(segment.startMs)].filter(Boolean).join(' · ')}
        description={segment.text}
        onClose={onClose}
        items={[
          {
            icon: ListPlus,
            label: t('segment.makeTask'),
            onPress: () => openNewTask({ segmentId: segment.id }),
          },
          {
            icon: Quote,
            label: t('segment.quote'),
            onPress: () =>
              quoteMutation.mutate(undefined, {
                onSuccess: () => showToast({ message: t('segment.quoted') }),
              }),
          },
          { icon: Pencil, label: t('segment.correct'), onPress: () => setEditedField('text') },
          {
            icon: UserRound,
            label: t('segment.changeSpeaker'),
            onPress: () => setEditedField('speaker'),
          },
          { icon: Copy, label: t('segment.copy'), onPress: copyMutation.mutate },
        ]}
      />
      {editedField === 'speaker' && <ChangeSpeakerSheet segment={segment} onClose={closeEditor} />}
      {editedField === 'text' && (
        <TextEditSheet
          multiline
          title={t('correction.title')}
          label={t('correction.label')}
          initialText={segment.text}
          validateText={(text) =>
            segmentTextSchema.safeParse(text).success ? undefined : invalidMessage
          }
          isSaving={correctMutation.isPending}
          onSave={(text) => correctMutation.mutate(text, { onSuccess: closeEditor })}
          onClose={closeEditor}
        />
      )}
    </>
  );
}
