import { formatDate } from '@saidso/adapters/presenters/format-time';
import { formatInsightText } from '@saidso/adapters/presenters/insight-rows';
import type { InsightListItem } from '@saidso/core/insights/insight';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import Check from 'lucide-react-native/icons/check';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { useServices } from '../../providers/services-context';
import { mergeClasses } from '../../theme/merge-classes';
import { ICON_BY_INSIGHT_KIND } from './insight-icons';
import { InsightActions, type InsightActionsProps } from './InsightActions';
import { PlayMomentButton } from './PlayMomentButton';

function InsightBadges({ insight }: { insight: InsightListItem }): ReactNode {
  const { t } = useTranslation('insights');
  const now = useServices().device.clock.getCurrentTime();
  const { kind, suggested, owner, deadline, taskId } = insight;
  if (!suggested && !owner && !deadline && !taskId) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {suggested && (
        <Badge
          tone="warning"
          icon={ICON_BY_INSIGHT_KIND[kind]}
          label={t(`suggestedKinds.${kind}`)}
        />
      )}
      {owner !== null && <Badge icon={User} label={owner} />}
      {deadline !== null && (
        <Badge icon={Calendar} label={t('due', { date: formatDate(parseISO(deadline), now) })} />
      )}
      {taskId !== null && <Badge tone="success" icon={Check} label={t('taskCreated')} />}
    </View>
  );
}

export function InsightCard({ insight, onEdit }: InsightActionsProps): ReactNode {
  const { startMs, speaker, suggested, dismissed } = insight;
  const { headline, quotation } = formatInsightText(insight);
  return (
    <Card
      role="group"
      className={mergeClasses('pb-0', (suggested || dismissed) && 'bg-background')}
    >
      <InsightBadges insight={insight} />
      <PlayMomentButton
        startMs={startMs}
        speaker={speaker}
        text={quotation ? `${headline} ${quotation}` : headline}
      >
        <AppText color={dismissed ? 'muted' : 'foreground'} className="font-medium">
          {headline}
        </AppText>
        {quotation !== null && (
          <View className="border-l-2 border-primary pl-3">
            <AppText variant="detail" color="secondary">
              {quotation}
            </AppText>
          </View>
        )}
      </PlayMomentButton>
      <View className="-mx-4 mt-1 flex-row flex-wrap border-t border-border px-1">
        <InsightActions insight={insight} onEdit={onEdit} />
      </View>
    </Card>
  );
}
