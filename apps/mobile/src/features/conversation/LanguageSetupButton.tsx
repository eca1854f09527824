import { useMutation } from '@tanstack/react-query';
import Share from 'lucide-react-native/icons/share';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useServices } from '../../providers/services-context';

/** `docs/relay.md` gives the same settings under "Other languages". */
const SPEECH_STEP = { name: 'speech', setting: 'SPEECH_MODEL=sherpa-onnx-whisper-turbo' } as const;
const NOTES_STEP = {
  name: 'notes',
  setting: 'LANGUAGE_MODEL=modelscope.cn/Qwen/Qwen3-4B-GGUF',
} as const;

/** Opens the relay settings that a language other than English requires. */
export function LanguageSetupButton({
  needsSpeechModel,
}: {
  needsSpeechModel: boolean;
}): ReactNode {
  const { t } = useTranslation('conversation', { keyPrefix: 'languageSetup' });
  const { shareSheet } = useServices().device;
  const [isOpen, setIsOpen] = useState(false);
  const requiredSteps = needsSpeechModel ? [SPEECH_STEP, NOTES_STEP] : [NOTES_STEP];
  const steps = requiredSteps.map(({ name, setting }) => ({
    title: t(`${name}Title`),
    hint: t(`${name}Hint`),
    setting,
  }));
  const shareMutation = useMutation({
    mutationFn: () =>
      shareSheet.shareText({
        title: t('title'),
        text: steps.map(({ title, hint, setting }) => `${title}\n${hint}\n${setting}`).join('\n\n'),
      }),
  });
  return (
    <>
      <Button
        size="compact"
        variant="neutral"
        label={t('action')}
        onPress={() => setIsOpen(true)}
      />
      <BottomSheet
        isOpen={isOpen}
        title={t('title')}
        description={t('hint', { count: steps.length })}
        action={{ icon: Share, label: t('share'), onPress: shareMutation.mutate }}
        onClose={() => setIsOpen(false)}
      >
        {steps.map(({ title, hint, setting }) => (
          <Card key={setting}>
            <AppText role="heading" variant="rowTitle">
              {title}
            </AppText>
            <AppText variant="detail" color="secondary">
              {hint}
            </AppText>
            <AppText selectable variant="label" className="rounded-sm bg-control p-2">
              {setting}
            </AppText>
          </Card>
        ))}
      </BottomSheet>
    </>
  );
}
