import type { InsightListItem } from '@saidso/core/insights/insight';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import {
  useAcceptSuggestionMutation,
  useDismissInsightMutation,
  useRestoreInsightMutation,
} from './insight-queries';

export interface InsightActionsProps {
  insight: InsightListItem;
  onEdit: () => void;
}

function ActionButton(props: ButtonProps): ReactNode {
  return <Button variant="text" size="compact" {...props} />;
}

export function InsightActions({ insight, onEdit }: InsightActionsProps): ReactNode {
  const { t } = useTranslation('insights');
  const acceptMutation = useAcceptSuggestionMutation();
  const dismissMutation = useDismissInsightMutation();
  const restoreMutation = useRestoreInsightMutation();
  const { id, taskId, suggested, dismissed } = insight;

  if (dismissed)
    return <ActionButton label={t('actions.restore')} onPress={() => restoreMutation.mutate(id)} />;
  return (
    <>
      {suggested && (
        <ActionButton label={t('actions.keep')} onPress={() => acceptMutation.mutate(id)} />
      )}
      {taskId === null ? (
        <ActionButton
          label={t('actions.makeTask')}
          onPress={() => router.navigate({ pathname: '/tasks/new', params: { insightId: id } })}
        />
      ) : (
        <ActionButton
          label={t('actions.openTask')}
          onPress={() => router.navigate({ pathname: '/tasks/[id]', params: { id: taskId } })}
        />
      )}
      <ActionButton label={t('actions.edit')} onPress={onEdit} className="ml-auto" />
      <ActionButton label={t('actions.dismiss')} onPress={() => dismissMutation.mutate(id)} />
    </>
  );
}
