import { zodResolver } from '@hookform/resolvers/zod';
import { formatFileSize } from '@saidso/adapters/presenters/format-file-size';
import { restoreInputSchema } from '@saidso/core/backup/backup';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { ControlledTextField } from '../../components/ControlledTextField';
import { FormField } from '../../components/FormField';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { showToast } from '../../components/toast-store';
import { describeError } from '../../providers/describe-error';
import { restoreLibrary } from '../../providers/reset-library';
import { useServiceHost } from '../../providers/services-context';
import { OperationStatus } from './OperationStatus';
import { SECRET_INPUT_PROPS } from './secret-input';
import type { BackupOperation } from './useBackupOperation';

/** Needs no services, so it also works while the database cannot be opened. */
export function RestoreForm({ state, runOperation }: BackupOperation): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const host = useServiceHost();
  const { dialogs, filePicker } = host.options.device;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(restoreInputSchema),
    defaultValues: { passphrase: '' },
  });
  const { errors, isSubmitting } = formState;
  const { value: selectedFile, onChange: selectFile } = useController({
    control,
    name: 'file',
  }).field;

  async function pickFile(): Promise<void> {
    try {
      const [file] = await filePicker.pickFiles({ mimeTypes: ['*/*'], multiple: false });
      if (!file) return;
      await selectedFile?.deleteCopy();
      selectFile(file);
    } catch (error) {
      showToast({ message: describeError(error) });
    }
  }

  const submitForm = handleSubmit(async ({ file, passphrase }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t('restore.confirmationTitle'),
      message: t('restore.confirmationMessage'),
      confirmLabel: t('restore.confirm'),
      cancelLabel: t('common:cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await runOperation((options) => restoreLibrary(host, file.source, { ...options, passphrase }));
  });

  return (
    <View className="gap-4">
      <FormField label={t('restore.file')} error={errors.file && t('restore.missingFile')}>
        <ListGroup>
          <ListRow
            icon={Archive}
            label={selectedFile?.name ?? t('restore.chooseFile')}
            description={selectedFile && formatFileSize(selectedFile.source.sizeBytes)}
            onPress={isSubmitting ? undefined : () => void pickFile()}
          />
        </ListGroup>
      </FormField>
      <ControlledTextField
        {...SECRET_INPUT_PROPS}
        control={control}
        name="passphrase"
        label={t('backup.passphrase')}
        readOnly={isSubmitting}
        error={errors.passphrase && t('restore.missingPassphrase')}
      />
      <OperationStatus state={state} label={t('restore.progress')} />
      <Button
        label={t('restore.action')}
        isLoading={isSubmitting}
        onPress={() => void submitForm()}
      />
    </View>
  );
}
