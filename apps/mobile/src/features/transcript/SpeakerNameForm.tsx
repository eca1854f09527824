import { suggestOwners } from '@saidso/core/tasks/owner-suggestions';
import { MAX_SPEAKER_NAME_LENGTH, speakerNameSchema } from '@saidso/core/transcripts/speakers';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { TextField } from '../../components/TextField';

interface SpeakerNameFormProps {
  name: string;
  /** Those that match `name` are offered as chips, which save at once. */
  candidates: string[];
  isSaving: boolean;
  onChangeName: (name: string) => void;
  onSave: (name: string) => void;
}

export function SpeakerNameForm({
  name,
  candidates,
  isSaving,
  onChangeName,
  onSave,
}: SpeakerNameFormProps): ReactNode {
  const { t } = useTranslation(['transcript', 'common']);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isValid = speakerNameSchema.safeParse(name).success;
  const invalidMessage = t('speakers.invalid', { maxLength: MAX_SPEAKER_NAME_LENGTH });

  function submitName(): void {
    setIsSubmitted(true);
    if (isValid) onSave(name);
  }

  return (
    <View className="gap-1">
      <TextField
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        label={t('speakers.name')}
        value={name}
        error={isSubmitted && !isValid ? invalidMessage : undefined}
        onChangeText={onChangeName}
        onSubmitEditing={submitName}
      />
      <View className="flex-row flex-wrap gap-x-2">
        {suggestOwners(candidates, name).map((candidate) => (
          <Chip
            key={candidate}
            label={candidate}
            disabled={isSaving}
            onPress={() => onSave(candidate)}
          />
        ))}
      </View>
      <Button size="compact" label={t('common:save')} isLoading={isSaving} onPress={submitName} />
    </View>
  );
}
