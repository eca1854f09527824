import type { UntrackedFollowUp } from '@saidso/core/insights/insight-store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ICON_BY_INSIGHT_KIND } from '../insights/insight-icons';
import { useUntrackedFollowUpsQuery } from './follow-up-queries';
import { FollowUpsSheet } from './FollowUpsSheet';

function FollowUpsButton({ followUps }: { followUps: UntrackedFollowUp[] }): ReactNode {
  const { t } = useTranslation('tasks');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        isPinned
        variant="outline"
        size="compact"
        icon={ICON_BY_INSIGHT_KIND.followup}
        label={t('followUps.review', { count: followUps.length })}
        className="mx-4 my-1"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <FollowUpsSheet followUps={followUps} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}

/** Offers the follow-ups that have no task. Tracking the last one closes its sheet. */
export function FollowUpsPrompt({ conversationId }: { conversationId: string | null }): ReactNode {
  const { data: followUps = [] } = useUntrackedFollowUpsQuery(conversationId);
  return followUps.length > 0 && <FollowUpsButton followUps={followUps} />;
}
