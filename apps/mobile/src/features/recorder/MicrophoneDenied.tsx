import MicOff from 'lucide-react-native/icons/mic-off';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useServices } from '../../providers/services-context';

/** Calls `onGranted` when the user comes back from the system settings with the permission. */
export function MicrophoneDenied({ onGranted }: { onGranted: () => void }): ReactNode {
  const { t } = useTranslation('recorder');
  const { lifecycle, microphone } = useServices().device;

  useEffect(() => {
    async function checkPermission(): Promise<void> {
      if (await microphone.hasPermission()) onGranted();
    }
    return lifecycle.subscribeToForeground(() => void checkPermission());
  }, [lifecycle, microphone, onGranted]);

  return (
    <EmptyState icon={MicOff} title={t('permission.title')} hint={t('permission.hint')}>
      <Button label={t('openSettings')} onPress={() => void microphone.openPermissionSettings()} />
    </EmptyState>
  );
}
