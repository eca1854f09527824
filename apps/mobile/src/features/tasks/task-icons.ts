import type { TaskStatus } from '@saidso/core/tasks/task';
import type { LucideIcon } from 'lucide-react-native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleSlash from 'lucide-react-native/icons/circle-slash';

export const ICON_BY_TASK_STATUS: Record<TaskStatus, LucideIcon> = {
  todo: Circle,
  in_progress: CircleDot,
  done: CircleCheck,
  cancelled: CircleSlash,
};
