import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { usePreferencesMutation } from '../../providers/preferences-queries';

export function ConsentReminder({ onContinue }: { onContinue: () => void }): ReactNode {
  const { t } = useTranslation('recorder');
  const { mutate: savePreferences, isPending } = usePreferencesMutation();
  return (
    <EmptyState icon={Users} title={t('consent.title')} hint={t('consent.hint')}>
      <Button
        label={t('consent.action')}
        isLoading={isPending}
        onPress={() =>
          savePreferences({ hasSeenConsentReminder: true }, { onSuccess: () => onContinue() })
        }
      />
    </EmptyState>
  );
}
