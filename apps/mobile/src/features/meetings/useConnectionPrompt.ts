import type { MeetingPlatform } from '@saidso/contracts/meeting-link';
import { isTokenError } from '@saidso/core/meetings/platform-connections';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services-context';

/** Resolves with false if the user does not sign in. */
type RunWithConnection = (
  platform: MeetingPlatform,
  operation: () => Promise<void>,
) => Promise<boolean>;

/** If an operation fails for lack of a valid token, prompts the user to sign in and repeats it. */
export function useConnectionPrompt(): RunWithConnection {
  const { t } = useTranslation(['meetings', 'common']);
  const { connections, device } = useServices();

  async function promptSignIn(platform: MeetingPlatform): Promise<boolean> {
    const status =
      connections.state.getState()[platform] === 'expired' ? 'expired' : 'disconnected';
    const names = {
      platform: t(`platforms.${platform}`),
      action: t(`connections.action.${status}`),
    };
    const isConfirmed = await device.dialogs.requestConfirmation({
      title: t('connections.actionLabel', names),
      message: t(`connections.prompt.${status}`, names),
      confirmLabel: names.action,
      cancelLabel: t('common:cancel'),
    });
    return isConfirmed && connections.connectPlatform(platform);
  }

  return async (platform, operation) => {
    try {
      await operation();
    } catch (error) {
      if (!isTokenError(error)) throw error;
      if (!(await promptSignIn(platform))) return false;
      await operation();
    }
    return true;
  };
}
