import { useTranslation } from 'react-i18next';

import { useServiceHost } from './services-context';

/** Returns a function that asks once, and calls `onConfirm` if the user agrees. */
export function useDestructiveConfirmation(
  title: string,
  message: string,
  confirmLabel?: string,
): (onConfirm: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServiceHost().options.device;
  const request = {
    title,
    message,
    confirmLabel: confirmLabel ?? t('delete'),
    cancelLabel: t('cancel'),
    isDestructive: true,
  };
  return async (onConfirm) => {
    if (await dialogs.requestConfirmation(request)) onConfirm();
  };
}
