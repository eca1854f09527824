import type { Brief } from '@saidso/core/briefs/brief';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useSkippedPagesQuery } from './brief-queries';

const MAX_LISTED_PAGE_COUNT = 10;

function formatPageNumbers(pageNumbers: number[]): string {
  const list = pageNumbers.slice(0, MAX_LISTED_PAGE_COUNT).join(', ');
  return pageNumbers.length > MAX_LISTED_PAGE_COUNT ? `${list}, …` : list;
}

export function SkippedPagesBanner({ brief }: { brief: Brief }): ReactNode {
  const { t } = useTranslation('prep');
  const { data: documents = [] } = useSkippedPagesQuery(brief);
  if (documents.length === 0) return null;
  const lines = documents.map(({ fileName, pageNumbers }) =>
    t('skippedPages.file', {
      fileName,
      count: pageNumbers.length,
      pages: formatPageNumbers(pageNumbers),
    }),
  );
  return (
    <Banner
      tone="warning"
      title={t('skippedPages.title')}
      message={[...lines, t('skippedPages.hint')].join('\n')}
    />
  );
}
