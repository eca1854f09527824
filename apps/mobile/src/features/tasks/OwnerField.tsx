import { suggestOwners } from '@saidso/core/tasks/owner-suggestions';
import { MAX_TASK_OWNER_LENGTH, type TaskInput } from '@saidso/core/tasks/task-input';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { TextField } from '../../components/TextField';
import { useOwnerCandidatesQuery } from './task-queries';

interface OwnerFieldProps {
  control: Control<TaskInput>;
  conversationId: string | null;
}

export function OwnerField({ control, conversationId }: OwnerFieldProps): ReactNode {
  const { t } = useTranslation('tasks');
  const { field, fieldState } = useController({ control, name: 'owner' });
  const { ref: registerInput, value, onChange, onBlur } = field;
  const { data: candidates = [] } = useOwnerCandidatesQuery(conversationId);
  const suggestions = suggestOwners(candidates, value);
  return (
    <View className="gap-1">
      <TextField
        ref={registerInput}
        label={t('fields.owner')}
        placeholder={t('editor.ownerPlaceholder')}
        error={fieldState.error && t('editor.ownerTooLong', { maxLength: MAX_TASK_OWNER_LENGTH })}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {suggestions.length > 0 && (
        <ChipScroller className="-mx-4">
          {suggestions.map((name) => (
            <Chip
              key={name}
              icon={User}
              label={name}
              aria-label={t('editor.assignTo', { name })}
              onPress={() => onChange(name)}
              className="max-w-60"
            />
          ))}
        </ChipScroller>
      )}
    </View>
  );
}
