import { router } from 'expo-router';
import FileUp from 'lucide-react-native/icons/file-up';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '../../components/Button';
import { useImportMutation } from '../import/import-queries';

export function CaptureButtons(
  buttonProps: Pick<ButtonProps, 'className' | 'isPinned'>,
): ReactNode {
  const { t } = useTranslation('hub');
  const importMutation = useImportMutation();
  return (
    <>
      <Button
        icon={Mic}
        label={t('record')}
        {...buttonProps}
        onPress={() => router.navigate('/record')}
      />
      <Button
        variant="outline"
        icon={FileUp}
        label={t('import')}
        {...buttonProps}
        isLoading={importMutation.isPending}
        onPress={importMutation.mutate}
      />
    </>
  );
}
