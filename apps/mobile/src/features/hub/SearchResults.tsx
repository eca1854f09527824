import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { QueryContent } from '../../providers/QueryContent';
import { ConversationList } from './ConversationList';
import { PAGE_SIZE, useSearchResultsQuery } from './hub-queries';

export function SearchResults({ searchText }: { searchText: string }): ReactNode {
  const { t } = useTranslation('hub');
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useSearchResultsQuery(searchText, limit);
  return (
    <QueryContent query={query}>
      {(results) =>
        results.length === 0 ? (
          <EmptyState icon={SearchX} title={t('search.emptyTitle')} hint={t('search.emptyHint')} />
        ) : (
          <ConversationList
            results={results}
            searchText={searchText}
            onEndReached={() => setLimit(results.length + PAGE_SIZE)}
          />
        )
      }
    </QueryContent>
  );
}
