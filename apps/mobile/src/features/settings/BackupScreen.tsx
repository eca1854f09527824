import { zodResolver } from '@hookform/resolvers/zod';
import { MIN_PASSPHRASE_LENGTH, newPassphraseSchema } from '@saidso/core/backup/backup';
import { shareBackup } from '@saidso/core/backup/share-backup';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { useServices } from '../../providers/services-context';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { OperationStatus } from './OperationStatus';
import { SECRET_INPUT_PROPS } from './secret-input';
import { SettingsPage } from './SettingsPage';
import { useBackupOperation } from './useBackupOperation';

export function BackupScreen(): ReactNode {
  const { t } = useTranslation('settings', { keyPrefix: 'backup' });
  const services = useServices();
  const { state, runOperation } = useBackupOperation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newPassphraseSchema),
    defaultValues: { passphrase: '', confirmation: '' },
  });
  const { errors, isSubmitting } = formState;
  const submitForm = handleSubmit(({ passphrase }) =>
    runOperation((options) => shareBackup(services, { ...options, passphrase })),
  );

  useDiscardGuard(state.status === 'running', 'abortOperation');
  const fieldProps = { ...SECRET_INPUT_PROPS, control, readOnly: isSubmitting };
  return (
    <SettingsPage title={t('title')} introduction={t('introduction')}>
      <View className="gap-4">
        <ControlledTextField
          {...fieldProps}
          name="passphrase"
          label={t('passphrase')}
          hint={t('passphraseHint')}
          error={errors.passphrase && t('tooShort', { minLength: MIN_PASSPHRASE_LENGTH })}
        />
        <ControlledTextField
          {...fieldProps}
          name="confirmation"
          label={t('confirmation')}
          error={errors.confirmation && t('mismatch')}
        />
        <Banner tone="warning" message={t('warning')} />
        <OperationStatus state={state} label={t('progress')} />
        <Button label={t('action')} isLoading={isSubmitting} onPress={() => void submitForm()} />
      </View>
    </SettingsPage>
  );
}
