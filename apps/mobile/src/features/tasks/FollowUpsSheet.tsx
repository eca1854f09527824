import { formatDate } from '@saidso/adapters/presenters/format-time';
import type { UntrackedFollowUp } from '@saidso/core/insights/insight-store';
import { parseISO } from 'date-fns/parseISO';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '../../components/BottomSheet';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../providers/services-context';
import { useTrackFollowUpsMutation } from './follow-up-queries';

interface FollowUpsSheetProps {
  followUps: UntrackedFollowUp[];
  onClose: () => void;
}

/** Mount it to open it. */
export function FollowUpsSheet({ followUps, onClose }: FollowUpsSheetProps): ReactNode {
  const { t } = useTranslation('tasks');
  const now = useServices().device.clock.getCurrentTime();
  const trackMutation = useTrackFollowUpsMutation();

  function describeFollowUp({ owner, deadline, conversationTitle }: UntrackedFollowUp): string {
    const dueDate = deadline && t('deadline.date', { date: formatDate(parseISO(deadline), now) });
    return [owner, dueDate, conversationTitle].filter(Boolean).join(' · ');
  }

  return (
    <BottomSheet
      isOpen
      title={t('followUps.title')}
      description={t('followUps.hint')}
      action={{
        label: t('followUps.addAll', { count: followUps.length }),
        isLoading: trackMutation.isPending,
        onPress: () => trackMutation.mutate(followUps),
      }}
      onClose={onClose}
    >
      <ListGroup>
        {followUps.map((followUp) => (
          <ListRow
            key={followUp.id}
            icon={CirclePlus}
            label={followUp.text}
            description={describeFollowUp(followUp)}
            onPress={() => trackMutation.mutate([followUp])}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
