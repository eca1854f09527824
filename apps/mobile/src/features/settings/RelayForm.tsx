import { zodResolver } from '@hookform/resolvers/zod';
import {
  type RelayConnection,
  relayConnectionSchema,
} from '@saidso/core/settings/relay-connection';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { describeError, describeErrorCode } from '../../providers/describe-error';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { useConnectionMutation, useRelayConnection } from './relay-queries';
import { RelayHealth } from './RelayHealth';
import { SECRET_INPUT_PROPS } from './secret-input';

const EMPTY_CONNECTION: RelayConnection = { url: '', key: '' };

export function RelayForm(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const currentConnection = useRelayConnection();
  const mutation = useConnectionMutation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(relayConnectionSchema),
    values: currentConnection ?? EMPTY_CONNECTION,
  });
  const { errors, isDirty } = formState;
  const shouldSave = mutation.variables?.shouldSave ?? false;
  const hasUnsavedChanges = isDirty && !(mutation.isSuccess && shouldSave);
  useDiscardGuard(hasUnsavedChanges);

  function submitConnection(options: { shouldSave: boolean }): void {
    Keyboard.dismiss();
    // The current connection may be the entry point's, which the schema does not apply to.
    if (currentConnection && !isDirty)
      mutation.mutate({ ...options, connection: currentConnection });
    else void handleSubmit((connection) => mutation.mutate({ ...options, connection }))();
  }

  const fieldProps = { control, readOnly: mutation.isPending, onChange: mutation.reset };
  return (
    <>
      <View className="gap-4">
        <ControlledTextField
          {...fieldProps}
          name="url"
          label={t('relay.url')}
          placeholder={t('relay.urlPlaceholder')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          error={errors.url?.message && describeErrorCode(errors.url.message)}
        />
        <ControlledTextField
          {...fieldProps}
          {...SECRET_INPUT_PROPS}
          name="key"
          label={t('relay.key')}
          hint={t('relay.keyHint')}
          error={errors.key?.message && describeErrorCode(errors.key.message)}
        />
        {mutation.isError && <Banner tone="danger" message={describeError(mutation.error)} />}
        {mutation.isSuccess && (
          <Banner tone="success" icon={CircleCheck} message={t('relay.testPassed')} />
        )}
        <Button
          label={t('common:save')}
          disabled={!hasUnsavedChanges}
          isLoading={mutation.isPending && shouldSave}
          onPress={() => submitConnection({ shouldSave: true })}
        />
        <Button
          variant="neutral"
          label={t('relay.test')}
          isLoading={mutation.isPending && !shouldSave}
          onPress={() => submitConnection({ shouldSave: false })}
        />
      </View>
      {mutation.isSuccess && <RelayHealth health={mutation.data} />}
    </>
  );
}
