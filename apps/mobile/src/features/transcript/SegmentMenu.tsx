import { formatTimestamp } from '@saidso/contracts/timestamp';
import {
  MAX_SEGMENT_TEXT_LENGTH,
  segmentTextSchema,
} from '@saidso/core/transcripts/correct-segment';
import type { Segment } from '@saidso/core/transcripts/segment';
import { router } from 'expo-router';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Pencil from 'lucide-react-native/icons/pencil';
import Quote from 'lucide-react-native/icons/quote';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuSheet } from '../../components/MenuSheet';
import { TextEditSheet } from '../../components/TextEditSheet';
import { showToast } from '../../components/toast-store';
import { useCorrectSegmentMutation, useQuoteSegmentMutation } from './transcript-queries';

interface SegmentMenuProps {
  segment: Segment;
  isOpen: boolean;
  onClose: () => void;
}

export function SegmentMenu({ segment, isOpen, onClose }: SegmentMenuProps): ReactNode {
  const { t } = useTranslation('transcript');
  const [isCorrecting, setIsCorrecting] = useState(false);
  const quoteMutation = useQuoteSegmentMutation(segment.id);
  const correctMutation = useCorrectSegmentMutation(segment.id);
  const closeEditor = (): void => setIsCorrecting(false);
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
            onPress: () =>
              router.navigate({ pathname: '/tasks/new', params: { segmentId: segment.id } }),
          },
          {
            icon: Quote,
            label: t('segment.quote'),
            onPress: () =>
              quoteMutation.mutate(undefined, {
                onSuccess: () => showToast({ message: t('segment.quoted') }),
              }),
          },
          { icon: Pencil, label: t('segment.correct'), onPress: () => setIsCorrecting(true) },
        ]}
      />
      {isCorrecting && (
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
