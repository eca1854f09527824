import { MAX_INSTRUCTION_LENGTH } from '@saidso/contracts/brief';
import type { Brief, BriefVersion } from '@saidso/core/briefs/brief';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';
import { Composer } from '../../components/Composer';
import { NoticeArea } from '../../components/NoticeArea';
import { useDiscardGuard } from '../../providers/useDiscardGuard';
import { describeGenerationError } from './brief-labels';
import { TopicSheet } from './TopicSheet';
import { useVersionMutation } from './useVersionMutation';

export function RefineBox({
  brief,
  baseVersion,
}: {
  brief: Brief;
  baseVersion: BriefVersion;
}): ReactNode {
  const { t } = useTranslation('prep');
  const [instruction, setInstruction] = useState('');
  const [topicAction, setTopicAction] = useState<'focus' | 'exclude' | null>(null);
  const { mutate, reset, error, isPending, isSuccess, abortRequest } = useVersionMutation(brief);
  // After a success, this stays mounted until the new version is read.
  const isBusy = isPending || isSuccess;
  useDiscardGuard(isPending || instruction.trim() !== '', isPending ? 'abortOperation' : 'discard');

  function sendInstruction(text: string): void {
    Keyboard.dismiss();
    setTopicAction(null);
    mutate({ baseVersion, instruction: text });
  }

  function changeInstruction(text: string): void {
    if (error) reset();
    setInstruction(text);
  }

  return (
    <>
      <View className="mb-2 h-px bg-border" />
      {error && (
        <NoticeArea>
          <Banner tone="warning" message={describeGenerationError(error)} />
        </NoticeArea>
      )}
      {isBusy ? (
        <Banner tone="primary" icon={Sparkles} message={t('refine.working')} className="mx-4" />
      ) : (
        <ChipScroller>
          {[t('refine.shorter'), t('refine.longer')].map((label) => (
            <Chip key={label} label={label} onPress={() => sendInstruction(label)} />
          ))}
          {(['focus', 'exclude'] as const).map((action) => (
            <Chip
              key={action}
              label={t(`refine.${action}.chip`)}
              onPress={() => setTopicAction(action)}
            />
          ))}
        </ChipScroller>
      )}
      <Composer
        label={t('refine.label')}
        sendLabel={t('refine.send')}
        stopLabel={t('refine.stop')}
        value={instruction}
        maxLength={MAX_INSTRUCTION_LENGTH}
        isBusy={isBusy}
        onChangeText={changeInstruction}
        onSend={() => sendInstruction(instruction)}
        onStop={abortRequest}
      />
      {topicAction && (
        <TopicSheet
          title={t(`refine.${topicAction}.title`)}
          onSubmit={(topic) => sendInstruction(t(`refine.${topicAction}.instruction`, { topic }))}
          onClose={() => setTopicAction(null)}
        />
      )}
    </>
  );
}
