import { formatDate } from '@saidso/adapters/presenters/format-time';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useServices } from '../../providers/services-context';
import { openConversation } from '../conversation/conversation-route';
import { useConversationsByIdQuery } from '../hub/hub-queries';

/** Links to imports that the Hub lists under an earlier date, where they may be off the screen. */
export function BackdatedImportBanner(): ReactNode {
  const { t } = useTranslation('imports');
  const { device, imports } = useServices();
  const ids = useStore(imports.state, (state) => state.backdatedIds);
  const [conversation, ...otherConversations] = useConversationsByIdQuery(ids).data ?? [];
  if (!conversation) return null;
  const { id, title, createdAt } = conversation;
  return (
    <Banner
      tone="primary"
      icon={CalendarClock}
      title={t('imported', { name: title })}
      message={t('backdated', { date: formatDate(createdAt, device.clock.getCurrentTime()) })}
    >
      <Button
        size="compact"
        label={t('open')}
        onPress={() => {
          imports.removeBackdatedIds([id]);
          openConversation(id);
        }}
      />
      <Button
        size="compact"
        variant="neutral"
        label={t('dismiss')}
        onPress={() => imports.removeBackdatedIds(ids)}
      />
      {otherConversations.length > 0 && (
        <Button
          size="compact"
          variant="neutral"
          label={t('next', { count: otherConversations.length })}
          onPress={() => imports.removeBackdatedIds([id])}
        />
      )}
    </Banner>
  );
}
