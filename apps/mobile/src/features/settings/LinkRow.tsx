import { type Href, router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '../../components/ListRow';

export function LinkRow({ href, ...rowProps }: ListRowProps & { href: Href }): ReactNode {
  return (
    <ListRow {...rowProps} trailingIcon={ChevronRight} onPress={() => router.navigate(href)} />
  );
}
