import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { useCancelRetranscriptionMutation } from './transcript-queries';

export function KeepTranscriptButton({ conversationId }: { conversationId: string }): ReactNode {
  const { t } = useTranslation('transcript');
  const mutation = useCancelRetranscriptionMutation(conversationId);
  return (
    <Button
      size="compact"
      variant="neutral"
      label={t('retranscription.cancel')}
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}
