import { isTerminalState } from '@saidso/contracts/bots';
import { removeBot, stopBot } from '@saidso/core/meetings/cancel-bots';
import { importMeetTranscript } from '@saidso/core/meetings/import-meet-transcript';
import { canImportTranscript, type MeetingBot } from '@saidso/core/meetings/meeting-bot';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '../../components/Button';
import { useServices } from '../../providers/services-context';
import { openConversation } from '../conversation/conversation-route';
import { useConnectionPrompt } from './useConnectionPrompt';

interface MutationButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  mutationFn: () => Promise<unknown>;
}

function MutationButton({
  label,
  variant = 'neutral',
  mutationFn,
}: MutationButtonProps): ReactNode {
  const { isPending, mutate } = useMutation({ mutationFn });
  return (
    <Button size="compact" variant={variant} label={label} isLoading={isPending} onPress={mutate} />
  );
}

interface BotActionsProps {
  bot: MeetingBot;
  /** Its recording can never be collected. */
  isCorrupt: boolean;
}

export function BotActions({ bot, isCorrupt }: BotActionsProps): ReactNode {
  const { t } = useTranslation('meetings');
  const services = useServices();
  const runWithConnection = useConnectionPrompt();
  const { state, conversationId } = bot;

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await services.device.dialogs.requestConfirmation({
      title: t('confirmLeave.title'),
      message: t('confirmLeave.message'),
      confirmLabel: t('actions.leave'),
      cancelLabel: t('confirmLeave.cancel'),
    });
    if (isConfirmed) await stopBot(services, bot);
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      {(state === 'scheduled' || state === 'joining') && (
        <MutationButton label={t('actions.cancel')} mutationFn={() => stopBot(services, bot)} />
      )}
      {state === 'in_call' && (
        <MutationButton variant="danger" label={t('actions.leave')} mutationFn={confirmLeaving} />
      )}
      {canImportTranscript(bot) && (
        <MutationButton
          variant="outline"
          label={t('actions.importTranscript')}
          mutationFn={() => runWithConnection('meet', () => importMeetTranscript(services, bot))}
        />
      )}
      {conversationId !== null && (
        <Button
          size="compact"
          variant="outline"
          label={t('actions.open')}
          onPress={() => openConversation(conversationId)}
        />
      )}
      {(isTerminalState(state) || isCorrupt) && (
        <MutationButton label={t('actions.remove')} mutationFn={() => removeBot(services, bot)} />
      )}
    </View>
  );
}
