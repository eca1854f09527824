import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Settings from 'lucide-react-native/icons/settings';
import Video from 'lucide-react-native/icons/video';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { TabHeader } from '../../components/TabHeader';
import { QueryContent } from '../../providers/QueryContent';
import { ImportStatus } from '../import/ImportStatus';
import { ActiveBotsCard } from '../meetings/ActiveBotsCard';
import { RelaySetupBanner } from '../settings/RelaySetupBanner';
import { CaptureButtons } from './CaptureButtons';
import { ConversationList } from './ConversationList';
import { PAGE_SIZE, useConversationListQuery } from './hub-queries';
import { SearchResults } from './SearchResults';

export function HubScreen(): ReactNode {
  const { t } = useTranslation('hub');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [searchText, setSearchText] = useState('');
  const query = useConversationListQuery(limit);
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
      <RelaySetupBanner />
      <ImportStatus />
      <ActiveBotsCard />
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
              {searchText.trim() === '' ? (
                <ConversationList
                  results={conversations.map((conversation) => ({ conversation }))}
                  onEndReached={() => setLimit(conversations.length + PAGE_SIZE)}
                />
              ) : (
                <SearchResults searchText={searchText} />
              )}
              <View
                pointerEvents="box-none"
                className="absolute right-4 bottom-4 left-4 flex-row-reverse flex-wrap gap-3"
              >
                <CaptureButtons className="rounded-full" />
              </View>
            </>
          )
        }
      </QueryContent>
    </Screen>
  );
}
