import type { InsightListItem } from '@saidso/core/insights/insight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { openNewTask, openTask } from '../tasks/task-route';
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
          onPress={() => openNewTask({ insightId: id })}
        />
      ) : (
        <ActionButton label={t('actions.openTask')} onPress={() => openTask(taskId)} />
      )}
      <ActionButton label={t('actions.edit')} onPress={onEdit} className="ml-auto" />
      <ActionButton label={t('actions.dismiss')} onPress={() => dismissMutation.mutate(id)} />
    </>
  );
}
