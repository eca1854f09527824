import { useTranslation } from 'react-i18next';

import { useServiceHost } from './services-context';

/** Returns a function that asks once, and calls `onConfirm` if the user agrees to the deletion. */
export function useDeletionConfirmation(
  title: string,
  message: string,
): (onConfirm: () => void) => Promise<void> {
  const { t } = useTranslation();
  const { dialogs } = useServiceHost().options.device;
  return async (onConfirm) => {
    const labels = { confirmLabel: t('delete'), cancelLabel: t('cancel') };
    if (await dialogs.requestConfirmation({ title, message, ...labels, isDestructive: true })) {
      onConfirm();
    }
  };
}
