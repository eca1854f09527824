import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { FILL_CLASS_BY_TONE, type Tone } from '../theme/tone';
import { AppText } from './AppText';
import { ThemedIcon } from './ThemedIcon';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

interface BannerProps {
  tone: Tone;
  message: string;
  title?: string;
  icon?: LucideIcon;
  className?: string;
}

/** An inline notice. Its children are actions. */
export function Banner({
  tone,
  message,
  title,
  icon = CircleAlert,
  className,
  children,
}: PropsWithChildren<BannerProps>): ReactNode {
  useVoiceOverAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      className={mergeClasses('flex-row gap-3 rounded-md p-3', FILL_CLASS_BY_TONE[tone], className)}
    >
      <ThemedIcon icon={icon} color={tone} />
      <View className="flex-1 gap-1">
        {title !== undefined && (
          <AppText variant="detail" className="font-semibold">
            {title}
          </AppText>
        )}
        <AppText variant="detail">{message}</AppText>
        {Boolean(children) && <View className="mt-1 flex-row flex-wrap gap-2">{children}</View>}
      </View>
    </View>
  );
}
