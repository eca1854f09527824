import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { BriefListItem } from '@saidso/core/briefs/brief-store';
import Calendar from 'lucide-react-native/icons/calendar';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { PressableCard } from '../../components/Card';
import { useServices } from '../../providers/services-context';
import { formatAverage, getScoreTone } from '../rehearsal/score-format';
import { openBrief } from './brief-route';

export function BriefRow({ brief }: { brief: BriefListItem }): ReactNode {
  const { t } = useTranslation('prep');
  const now = useServices().device.clock.getCurrentTime();
  const { id, meetingTitle, meetingAt, goal, versionCount, latestScore } = brief;
  return (
    <PressableCard className="mb-2 gap-1" onPress={() => openBrief(id)}>
      <AppText variant="rowTitle" numberOfLines={2}>
        {meetingTitle}
      </AppText>
      <AppText variant="detail" color="muted" numberOfLines={2}>
        {goal}
      </AppText>
      <View className="mt-2 flex-row flex-wrap gap-1.5">
        {meetingAt && (
          <Badge
            icon={Calendar}
            tone={meetingAt > now ? 'primary' : 'secondary'}
            label={formatDateTime(meetingAt, now)}
          />
        )}
        {latestScore === null ? (
          <Badge label={t(versionCount === 0 ? 'list.notGenerated' : 'list.notRehearsed')} />
        ) : (
          <Badge
            icon={Mic}
            tone={getScoreTone(latestScore)}
            label={t('list.latestScore', { score: formatAverage(latestScore) })}
          />
        )}
      </View>
    </PressableCard>
  );
}
