import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { useTaskDraftQuery } from './task-queries';
import { TaskEditor } from './TaskEditor';

export function EditTaskScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaskEditor query={useTaskDraftQuery(id)} />;
}
