import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { useNewTaskDraftQuery } from './task-queries';
import { TaskEditor } from './TaskEditor';

const routeParamsSchema = z
  .object({ conversationId: z.string(), insightId: z.string(), segmentId: z.string() })
  .partial()
  .catch({});

export function NewTaskScreen(): ReactNode {
  const sourceIds = routeParamsSchema.parse(useLocalSearchParams());
  return <TaskEditor query={useNewTaskDraftQuery(sourceIds)} />;
}
