import { formatTimestamp } from '@saidso/contracts/timestamp';
import Play from 'lucide-react-native/icons/play';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconLabel } from '../../components/IconLabel';
import { mergeClasses } from '../../theme/merge-classes';
import { usePlayback } from '../player/PlaybackProvider';

interface PlayMomentButtonProps {
  /** Null if the claim has no source segment, which leaves the children as plain content. */
  startMs: number | null;
  speaker: string | null;
  /** The children's text, for screen readers. */
  text: string;
  className?: string;
}

/** Shows a claim above the time and speaker of its source, and plays that source when pressed. */
export function PlayMomentButton({
  startMs,
  speaker,
  text,
  className,
  children,
}: PropsWithChildren<PlayMomentButtonProps>): ReactNode {
  const { t } = useTranslation('insights');
  const { playFrom } = usePlayback();
  if (startMs === null) return <View className={mergeClasses('gap-2', className)}>{children}</View>;

  const source = [formatTimestamp(startMs), speaker].filter(Boolean).join(' · ');
  return (
    <Pressable
      role="button"
      aria-label={t('playFrom', { source, text })}
      onPress={() => playFrom(startMs)}
      className={mergeClasses('min-h-11 gap-2 active:opacity-70', className)}
    >
      {children}
      <IconLabel icon={Play} label={source} variant="label" color="primary" />
    </Pressable>
  );
}
