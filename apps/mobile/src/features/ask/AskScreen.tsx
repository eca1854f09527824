import { router, useLocalSearchParams } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Mic from 'lucide-react-native/icons/mic';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useAskScopeQuery } from './ask-queries';
import { ChatTurnList } from './ChatTurnList';
import { ClearChatButton } from './ClearChatButton';
import { QuestionComposer } from './QuestionComposer';

export function AskScreen(): ReactNode {
  const { t } = useTranslation(['ask', 'hub']);
  const params = useLocalSearchParams();
  const query = useAskScopeQuery(String(params.conversationId ?? ''));
  const conversationId = query.data?.conversation?.id ?? null;
  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')}>
        <ClearChatButton conversationId={conversationId} />
      </TabHeader>
      <QueryContent query={query}>
        {({ conversation, isLibraryEmpty }) =>
          isLibraryEmpty ? (
            <EmptyState icon={MessageCircle} title={t('empty.title')} hint={t('empty.hint')}>
              <Button
                icon={Mic}
                label={t('hub:record')}
                onPress={() => router.navigate('/record')}
              />
            </EmptyState>
          ) : (
            <>
              {conversation && (
                <View className="items-start px-4">
                  <Chip
                    isSelected
                    trailingIcon={X}
                    label={t('scope.label', { title: conversation.title })}
                    aria-label={t('scope.remove', { title: conversation.title })}
                    onPress={() => router.setParams({ conversationId: undefined })}
                  />
                </View>
              )}
              <ChatTurnList key={conversationId} conversationId={conversationId} />
              <QuestionComposer conversationId={conversationId} />
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
