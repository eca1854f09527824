import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { useServices } from './services-context';

/** Asks before a back button or gesture removes a screen that has unsaved work. */
export function useDiscardGuard(
  hasUnsavedWork: boolean,
  promptKey: 'discard' | 'discardAnswer' | 'abortOperation' = 'discard',
): void {
  const { t } = useTranslation();
  const { dialogs } = useServices().device;
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: t(`${promptKey}.title`),
      message: t(`${promptKey}.message`),
      confirmLabel: t(`${promptKey}.confirm`),
      cancelLabel: t(`${promptKey}.cancel`),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
