import type { BriefPoint } from '@saidso/contracts/brief';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileText from 'lucide-react-native/icons/file-text';
import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconLabel } from '../../components/IconLabel';
import { openMoment } from '../conversation/conversation-route';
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
      {moment ? (
        <IconLabel icon={AudioLines} label={sourceLabel} variant="label" color="primary" />
      ) : (
        <IconLabel
          icon={source.kind === 'document' ? FileText : undefined}
          label={sourceLabel}
          ellipsizeMode="middle"
        />
      )}
    </View>
  );
  if (!moment) return content;

  return (
    <Pressable
      role="button"
      aria-label={t('sources.open', { text, source: sourceLabel })}
      onPress={() => openMoment(moment.conversationId, moment.segment)}
      className="active:opacity-70"
    >
      {content}
    </Pressable>
  );
}
