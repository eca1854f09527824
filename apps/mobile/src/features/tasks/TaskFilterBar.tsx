import type { TaskFilter } from '@saidso/core/tasks/task-store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipScroller } from '../../components/ChipScroller';
import { FilterChip } from './FilterChip';
import { useOwnersQuery } from './task-queries';
import { useTaskOptions } from './useTaskOptions';

interface TaskFilterBarProps {
  filter: TaskFilter;
  onChange: (filter: TaskFilter) => void;
}

export function TaskFilterBar({ filter, onChange }: TaskFilterBarProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { statusOptions, priorityOptions } = useTaskOptions();
  const { data: owners = [] } = useOwnersQuery();
  return (
    <ChipScroller>
      <FilterChip
        label={t('fields.status')}
        options={statusOptions}
        value={filter.status}
        onChange={(status) => onChange({ ...filter, status })}
      />
      <FilterChip
        label={t('fields.priority')}
        options={priorityOptions}
        value={filter.priority}
        onChange={(priority) => onChange({ ...filter, priority })}
      />
      <FilterChip
        label={t('fields.owner')}
        options={owners.map((owner) => ({ value: owner, label: owner }))}
        value={filter.owner}
        onChange={(owner) => onChange({ ...filter, owner })}
      />
    </ChipScroller>
  );
}
