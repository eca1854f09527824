import { countTaskProgress } from '@saidso/adapters/presenters/task-list';
import type { Conversation } from '@saidso/core/conversations/conversation';
import type { TaskListItem } from '@saidso/core/tasks/task-store';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ProgressBar } from '../../components/ProgressBar';
import { QueryContent } from '../../providers/QueryContent';
import { FollowUpsPrompt } from './FollowUpsPrompt';
import { useConversationTasksQuery } from './task-queries';
import { openNewTask } from './task-route';
import { TaskList } from './TaskList';

export function ConversationTasksTab({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('tasks');
  const query = useConversationTasksQuery(conversation.id);
  const addTask = (): void => openNewTask({ conversationId: conversation.id });

  function renderTasks(tasks: TaskListItem[]): ReactNode {
    if (tasks.length === 0) {
      return (
        <EmptyState icon={ListChecks} title={t('empty.title')} hint={t('empty.conversationHint')}>
          <Button icon={Plus} label={t('newTask')} onPress={addTask} />
        </EmptyState>
      );
    }
    const { doneCount, totalCount } = countTaskProgress(tasks);
    const progressLabel = t('progress', { doneCount, totalCount });
    return (
      <>
        <View className="flex-row items-center gap-4 px-4 pt-2">
          <View className="flex-1 gap-2">
            <AppText aria-hidden variant="label" color="secondary">
              {progressLabel}
            </AppText>
            <ProgressBar label={progressLabel} fraction={doneCount / Math.max(totalCount, 1)} />
          </View>
          <IconButton icon={Plus} label={t('newTask')} onPress={addTask} />
        </View>
        <TaskList tasks={tasks} />
      </>
    );
  }

  return (
    <>
      <FollowUpsPrompt conversationId={conversation.id} />
      <QueryContent query={query}>{renderTasks}</QueryContent>
    </>
  );
}
