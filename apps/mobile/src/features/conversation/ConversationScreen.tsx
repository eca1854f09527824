import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useConversationQuery } from './conversation-queries';
import { useConversationParams } from './conversation-route';
import { ConversationDetail } from './ConversationDetail';
import { ConversationMenu } from './ConversationMenu';

export function ConversationScreen(): ReactNode {
  const { t } = useTranslation('conversation');
  const query = useConversationQuery(useConversationParams().id);
  return (
    <Screen>
      <StackHeader title={query.data?.title ?? t('fallbackTitle')}>
        {query.data && <ConversationMenu conversation={query.data} />}
      </StackHeader>
      <QueryContent query={query}>
        {(conversation) =>
          conversation ? (
            <ConversationDetail conversation={conversation} />
          ) : (
            <EmptyState icon={Trash} title={t('missing.title')} hint={t('missing.hint')} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
