import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { NoticeArea } from '../../components/NoticeArea';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { QueryContent } from '../../providers/QueryContent';
import { ImportStatus } from '../import/ImportStatus';
import { ActiveBotsCard } from '../meetings/ActiveBotsCard';
import { RelaySetupBanner } from '../settings/RelaySetupBanner';
import { CaptureButtons } from './CaptureButtons';
import { ConversationList } from './ConversationList';
import { FloatingCaptureButtons } from './FloatingCaptureButtons';
import { PAGE_SIZE, useConversationListQuery } from './hub-queries';
import { SearchResults } from './SearchResults';

export function HubScreen(): ReactNode {
  const { t } = useTranslation('hub');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [searchText, setSearchText] = useState('');
  const query = useConversationListQuery(limit);
  const isSearching = searchText.trim() !== '';
  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')}>
        <IconButton
          icon={Video}
          label={t('meetings')}
          onPress={() => router.navigate('/settings/meetings')}
        />
        <IconButton
          icon={Settings}
          label={t('settings')}
          onPress={() => router.navigate('/settings')}
        />
      </TabHeader>
      <NoticeArea>
        <ImportStatus />
        <ActiveBotsCard />
        <RelaySetupBanner />
      </NoticeArea>
      <QueryContent query={query}>
        {(conversations) =>
          conversations.length === 0 ? (
            <EmptyState icon={AudioLines} title={t('empty.title')} hint={t('empty.hint')}>
              <CaptureButtons />
            </EmptyState>
          ) : (
            <>
              <View className="px-4 pb-3">
                <SearchField
                  label={t('search.label')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              </View>
              {isSearching ? (
                <SearchResults searchText={searchText} />
              ) : (
                <>
                  <ConversationList
                    results={conversations.map((conversation) => ({ conversation }))}
                    onEndReached={() => setLimit(conversations.length + PAGE_SIZE)}
                  />
                  <FloatingCaptureButtons />
                </>
              )}
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
