import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import { disconnectPlatform } from '@saidso/core/meetings/cancel-bots';
import { useMutation } from '@tanstack/react-query';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AccessoryRow } from '../../components/AccessoryRow';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ThemedIcon } from '../../components/ThemedIcon';
import { showToast } from '../../components/toast-store';
import { useServices } from '../../providers/services-context';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { useConnectionStatus } from './meeting-queries';

const COLOR_BY_STATUS = {
  connected: 'success',
  disconnected: 'muted',
  expired: 'warning',
  unavailable: 'muted',
} as const;

interface ConnectionRowProps {
  platform: MeetingPlatform;
  /** The relay has no credentials for the platform. */
  isUnavailable: boolean;
}

export function ConnectionRow({ platform, isUnavailable }: ConnectionRowProps): ReactNode {
  const { t } = useTranslation('meetings');
  const services = useServices();
  const status = useConnectionStatus(platform);
  const displayStatus = isUnavailable ? 'unavailable' : status;
  const isConnected = status === 'connected';
  const names = { platform: t(`platforms.${platform}`), action: t(`connections.action.${status}`) };

  const connectMutation = useMutation({
    mutationFn: () => services.connections.connectPlatform(platform),
  });
  const disconnectMutation = useMutation({
    mutationFn: () => disconnectPlatform(services, platform),
    onSuccess(isRevoked) {
      if (!isRevoked) showToast({ message: t('connections.notRevoked', names) });
    },
  });
  const confirmDisconnection = useDestructiveConfirmation(
    t('connections.confirmTitle', names),
    t('connections.confirmMessage', names),
    names.action,
  );

  const button = (isConnected || !isUnavailable) && (
    <Button
      size="compact"
      variant={isConnected ? 'neutral' : 'outline'}
      label={names.action}
      accessibilityLabel={t('connections.actionLabel', names)}
      isLoading={connectMutation.isPending || disconnectMutation.isPending}
      onPress={
        isConnected
          ? () => void confirmDisconnection(disconnectMutation.mutate)
          : connectMutation.mutate
      }
    />
  );

  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2.5">
      <ThemedIcon icon={Video} color="secondary" />
      <AccessoryRow accessory={button} className="flex-1">
        <AppText>{names.platform}</AppText>
        <AppText variant="caption" color={COLOR_BY_STATUS[displayStatus]}>
          {t(`connections.status.${displayStatus}`, names)}
        </AppText>
      </AccessoryRow>
    </View>
  );
}
