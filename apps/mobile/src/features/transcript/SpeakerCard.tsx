import { formatTimestamp } from '@saidso/contracts/timestamp';
import type { Segment } from '@saidso/core/transcripts/segment';
import type { SpeakingTime } from '@saidso/core/transcripts/speakers';
import Pencil from 'lucide-react-native/icons/pencil';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { SpeakerSample } from './SpeakerSample';

interface SpeakerCardProps extends SpeakingTime {
  sample: Segment | undefined;
  onRename: () => void;
}

export function SpeakerCard({
  speaker,
  durationMs,
  fraction,
  sample,
  onRename,
  children,
}: PropsWithChildren<SpeakerCardProps>): ReactNode {
  const { t } = useTranslation('transcript');
  return (
    <Card>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <AppText variant="rowTitle">{speaker}</AppText>
          <AppText variant="caption" color="muted">
            {t('speakers.time', {
              duration: formatTimestamp(durationMs),
              percent: Math.round(fraction * 100),
            })}
          </AppText>
        </View>
        {!children && (
          <IconButton
            variant="plain"
            icon={Pencil}
            label={t('speakers.rename', { speaker })}
            onPress={onRename}
          />
        )}
      </View>
      {sample && <SpeakerSample segment={sample} />}
      {children}
    </Card>
  );
}
