import type { BriefListItem } from '@saidso/core/briefs/brief-store';
import { FlashList } from '@shopify/flash-list';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { QueryContent } from '../../providers/QueryContent';
import { useBriefListQuery } from './brief-queries';
import { openNewBrief } from './brief-route';
import { BriefRow } from './BriefRow';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 16 };

export function PrepScreen(): ReactNode {
  const { t } = useTranslation('prep');
  const query = useBriefListQuery();

  function renderBriefs(briefs: BriefListItem[]): ReactNode {
    if (briefs.length === 0) {
      return (
        <EmptyState icon={NotebookPen} title={t('empty.title')} hint={t('empty.hint')}>
          <Button icon={Plus} label={t('newBrief')} onPress={openNewBrief} />
        </EmptyState>
      );
    }
    return (
      <FlashList
        data={briefs}
        keyExtractor={(brief) => brief.id}
        renderItem={({ item }) => <BriefRow brief={item} />}
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={{ disabled: true }}
      />
    );
  }

  return (
    <Screen hasTabBar>
      <TabHeader title={t('title')}>
        {Boolean(query.data?.length) && (
          <IconButton variant="primary" icon={Plus} label={t('newBrief')} onPress={openNewBrief} />
        )}
      </TabHeader>
      <QueryContent query={query}>{renderBriefs}</QueryContent>
    </Screen>
  );
}
