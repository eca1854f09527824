import { formatTimestamp } from '@saidso/contracts/timestamp';
import { getMarkPlaybackOffsetMs, type Mark } from '@saidso/core/recording/mark';
import Bookmark from 'lucide-react-native/icons/bookmark';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components/Chip';
import { usePlayback } from '../player/PlaybackProvider';

const ICON_BY_MARK_KIND = { bookmark: Bookmark, interruption: MicOff, low_storage: HardDrive };

export function MarkChips({ marks }: { marks: Mark[] }): ReactNode {
  const { t } = useTranslation('recorder');
  const { playFrom } = usePlayback();
  if (marks.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-x-2 px-4">
      {marks.map((mark) => (
        <Chip
          key={mark.id}
          icon={ICON_BY_MARK_KIND[mark.kind]}
          isSelected={mark.kind === 'bookmark'}
          label={t(`marks.${mark.kind}`, { time: formatTimestamp(mark.offsetMs) })}
          onPress={() => playFrom(getMarkPlaybackOffsetMs(mark))}
        />
      ))}
    </View>
  );
}
