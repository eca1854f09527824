import type { TaskFilter } from '@saidso/core/tasks/task-store';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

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
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View className="flex-row gap-2 px-4">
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
      </View>
    </ScrollView>
  );
}
