import type { InsightListItem } from '@saidso/core/insights/insight';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { mergeClasses } from '../../theme/merge-classes';
import { useHasLargeText } from '../../theme/text-scale';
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

function InsightButton(props: ButtonProps): ReactNode {
  return <Button variant="text" size="compact" {...props} />;
}

export function InsightActions({ insight, onEdit }: InsightActionsProps): ReactNode {
  const { t } = useTranslation('insights');
  const acceptMutation = useAcceptSuggestionMutation();
  const dismissMutation = useDismissInsightMutation();
  const restoreMutation = useRestoreInsightMutation();
  const hasLargeText = useHasLargeText();
  const { id, taskId, suggested, dismissed } = insight;

  if (dismissed)
    return (
      <InsightButton label={t('actions.restore')} onPress={() => restoreMutation.mutate(id)} />
    );
  return (
    <>
      {suggested && (
        <InsightButton label={t('actions.keep')} onPress={() => acceptMutation.mutate(id)} />
      )}
      {taskId === null ? (
        <InsightButton
          label={t('actions.makeTask')}
          onPress={() => openNewTask({ insightId: id })}
        />
      ) : (
        <InsightButton label={t('actions.openTask')} onPress={() => openTask(taskId)} />
      )}
      <View className={mergeClasses('flex-row', !hasLargeText && 'ml-auto')}>
        <InsightButton label={t('actions.edit')} onPress={onEdit} />
        <InsightButton label={t('actions.dismiss')} onPress={() => dismissMutation.mutate(id)} />
      </View>
    </>
  );
}
