import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';

export function SettingsPage({
  title,
  introduction,
  children,
}: PropsWithChildren<{ title: string; introduction: string }>): ReactNode {
  return (
    <Screen>
      <StackHeader title={title} />
      <ScreenScrollView>
        <AppText color="secondary">{introduction}</AppText>
        {children}
      </ScreenScrollView>
    </Screen>
  );
}
