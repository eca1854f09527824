import { formatDate } from '@saidso/adapters/presenters/format-time';
import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ListGroup } from '../../components/ListGroup';
import { useServices } from '../../providers/services-context';
import { useConversationsByIdQuery } from '../hub/hub-queries';
import { ConversationCheckbox } from './ConversationCheckbox';
import { useLinkSuggestionsQuery } from './link-queries';
import { LinkConversationsSheet } from './LinkConversationsSheet';

interface LinkedConversationsFieldProps {
  /** What the user has typed about the meeting, from which conversations are suggested. */
  meetingText: string;
  value: string[];
  onChange: (conversationIds: string[]) => void;
}

export function LinkedConversationsField({
  meetingText,
  value,
  onChange,
}: LinkedConversationsFieldProps): ReactNode {
  const { t } = useTranslation('prep');
  const now = useServices().device.clock.getCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const suggestions = useLinkSuggestionsQuery(meetingText).data ?? [];
  const linkedConversations = useConversationsByIdQuery(value).data ?? [];

  // A suggestion keeps its position when it is checked.
  const rows = [
    ...suggestions.map(({ conversationId, title, text }) => ({
      id: conversationId,
      title,
      description: t('links.suggested', { text }),
    })),
    ...linkedConversations
      .filter(({ id }) => !suggestions.some(({ conversationId }) => conversationId === id))
      .map(({ id, title, createdAt }) => ({ id, title, description: formatDate(createdAt, now) })),
  ];

  function toggleLink(id: string): void {
    onChange(value.includes(id) ? value.filter((otherId) => otherId !== id) : [...value, id]);
  }

  return (
    <FormField label={t('links.label')} hint={t('links.hint')}>
      {rows.length > 0 && (
        <ListGroup>
          {rows.map(({ id, ...labels }) => (
            <ConversationCheckbox
              key={id}
              {...labels}
              isChecked={value.includes(id)}
              onToggle={() => toggleLink(id)}
            />
          ))}
        </ListGroup>
      )}
      <Button
        variant="neutral"
        size="compact"
        icon={Link}
        label={t('links.browse')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <LinkConversationsSheet
          linkedIds={value}
          onToggle={toggleLink}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </FormField>
  );
}
