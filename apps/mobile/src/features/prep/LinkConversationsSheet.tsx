import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { ConversationListItem } from '@saidso/core/conversations/conversation-store';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { ListGroup } from '../../components/ListGroup';
import { SearchField } from '../../components/SearchField';
import { QueryContent } from '../../providers/QueryContent';
import { useServices } from '../../providers/services-context';
import { ConversationCheckbox } from './ConversationCheckbox';
import { useLinkChoicesQuery } from './link-queries';

interface LinkConversationsSheetProps {
  linkedIds: string[];
  onToggle: (conversationId: string) => void;
  onClose: () => void;
}

export function LinkConversationsSheet({
  linkedIds,
  onToggle,
  onClose,
}: LinkConversationsSheetProps): ReactNode {
  const { t } = useTranslation('prep');
  const now = useServices().device.clock.getCurrentTime();
  const [searchText, setSearchText] = useState('');
  const query = useLinkChoicesQuery(searchText);

  function renderChoices(conversations: ConversationListItem[]): ReactNode {
    if (conversations.length === 0) return <AppText color="muted">{t('links.none')}</AppText>;
    return (
      <ListGroup>
        {conversations.map(({ id, title, createdAt }) => (
          <ConversationCheckbox
            key={id}
            title={title}
            description={formatDateTime(createdAt, now)}
            isChecked={linkedIds.includes(id)}
            onToggle={() => onToggle(id)}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <BottomSheet
      isOpen
      title={t('links.sheetTitle')}
      action={{ label: t('links.done'), onPress: onClose }}
      onClose={onClose}
    >
      <SearchField label={t('links.search')} value={searchText} onChangeText={setSearchText} />
      <QueryContent query={query}>{renderChoices}</QueryContent>
    </BottomSheet>
  );
}
