import type { BriefPoint } from '@saidso/contracts/brief';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ThemedIcon } from '../../components/ThemedIcon';
import { openConversation, openSegment } from '../conversation/conversation-route';
import { describeSource } from './brief-labels';
import { useMomentQuery } from './brief-queries';

/** A point above its source. One that came from a conversation opens the moment it was said. */
export function CitedPoint({
  point,
  children,
}: PropsWithChildren<{ point: BriefPoint }>): ReactNode {
  const { t } = useTranslation('prep');
  const { text, source } = point;
  const moment = useMomentQuery(source).data;
  const sourceLabel = describeSource(source, moment);

  const content = (
    <View className="gap-1.5 px-4 py-3">
      {children}
      <AppText>{text}</AppText>
      <View className="flex-row items-center gap-1.5">
        {source.kind === 'document' && <ThemedIcon icon={FileText} color="muted" size={13} />}
        {moment && <ThemedIcon icon={AudioLines} color="primary" size={13} />}
        <AppText
          variant={moment ? 'label' : 'caption'}
          color={moment ? 'primary' : 'muted'}
          numberOfLines={1}
          ellipsizeMode={moment ? 'tail' : 'middle'}
          className="shrink"
        >
          {sourceLabel}
        </AppText>
      </View>
    </View>
  );
  if (!moment) return content;

  const { conversationId, segment } = moment;
  return (
    <Pressable
      role="button"
      aria-label={t('sources.open', { text, source: sourceLabel })}
      onPress={() =>
        segment ? openSegment(conversationId, segment.id) : openConversation(conversationId)
      }
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
