import type { Conversation } from '@saidso/core/conversations/conversation';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { NoSpeechState } from '../conversation/NoSpeechState';

export function SummaryTab({ conversation }: { conversation: Conversation }): ReactNode {
  const { t } = useTranslation('notes');
  const { summary, keyPoints, status } = conversation;
  if (summary === null) {
    return status === 'ready' ? (
      <NoSpeechState />
    ) : (
      <EmptyState icon={FileText} title={t('pending.title')} hint={t('pending.hint')} />
    );
  }
  return (
    <ScreenScrollView>
      <Section title={t('summary')}>
        <AppText selectable>{summary}</AppText>
      </Section>
      {keyPoints.length > 0 && (
        <Section title={t('keyPoints')}>
          {keyPoints.map(({ text }) => (
            <Card key={text}>
              <AppText selectable>{text}</AppText>
            </Card>
          ))}
        </Section>
      )}
    </ScreenScrollView>
  );
}
