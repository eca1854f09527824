import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_CALL_DURATION_MS, RECORDING_RETENTION_MS } from '@saidso/contracts/bots';
import {
  type BotFormValues,
  type BotInput,
  createBotInputSchema,
} from '@saidso/core/meetings/bot-input';
import { scheduleBot } from '@saidso/core/meetings/schedule-bot';
import { useMutation } from '@tanstack/react-query';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import type { ReactNode } from 'react';
import { type FieldError, useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { DateField } from '../../components/DateField';
import { describeErrorCode } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { useConnectionPrompt } from './useConnectionPrompt';

const EMPTY_VALUES: BotFormValues = { invitation: '', joinAt: null };

const LIMITS = {
  hours: MAX_CALL_DURATION_MS / millisecondsInHour,
  days: RECORDING_RETENTION_MS / millisecondsInDay,
};

function describeFieldError(error: FieldError | undefined): string | undefined {
  return error?.message && describeErrorCode(error.message);
}

export function BotForm(): ReactNode {
  const { t } = useTranslation('meetings');
  const services = useServices();
  const { clock } = services.device;
  const runWithConnection = useConnectionPrompt();
  const { control, formState, handleSubmit, reset } = useForm({
    resolver: zodResolver(createBotInputSchema(clock)),
    defaultValues: EMPTY_VALUES,
  });
  const joinAt = useController({ control, name: 'joinAt' }).field;
  const mutation = useMutation({
    mutationFn: (input: BotInput) =>
      runWithConnection(input.link.platform, () => scheduleBot(services, input)),
    onMutate: () => Keyboard.dismiss(),
    onSuccess(isScheduled) {
      if (isScheduled) reset();
    },
  });
  const submitForm = handleSubmit((input) => mutation.mutate(input));
  useDiscardGuard(formState.isDirty);

  return (
    <View className="gap-4">
      <ControlledTextField
        control={control}
        name="invitation"
        label={t('form.invitation')}
        placeholder={t('form.placeholder')}
        error={describeFieldError(formState.errors.invitation)}
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        inputMode="url"
      />
      <DateField
        mode="datetime"
        label={t('form.joinAt')}
        hint={joinAt.value ? undefined : t('form.joinNow')}
        error={describeFieldError(formState.errors.joinAt)}
        addLabel={t('form.chooseTime')}
        value={joinAt.value}
        onChange={joinAt.onChange}
        getInitialValue={() =>
          roundToNearestMinutes(clock.getCurrentTime(), { nearestTo: 30, roundingMethod: 'ceil' })
        }
      />
      <Button
        label={t(joinAt.value ? 'form.schedule' : 'form.send')}
        isLoading={mutation.isPending}
        onPress={() => void submitForm()}
      />
      <AppText variant="caption" color="muted">
        {t('form.notice', LIMITS)}
      </AppText>
    </View>
  );
}
