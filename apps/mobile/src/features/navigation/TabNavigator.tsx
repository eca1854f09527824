import { Tabs } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemedIcon } from '../../components/ThemedIcon';
import { FONT_FAMILIES } from '../../theme/fonts';
import { usePalette } from '../../theme/ThemeProvider';

const TAB_BAR_HEIGHT_POINTS = 60;

function createIconRenderer(icon: LucideIcon): (state: { focused: boolean }) => ReactNode {
  return ({ focused }) => (
    <ThemedIcon icon={icon} color={focused ? 'primary' : 'muted'} size={24} />
  );
}

const TABS = [
  { name: 'index', renderIcon: createIconRenderer(AudioLines) },
  { name: 'tasks', renderIcon: createIconRenderer(ListChecks) },
  { name: 'ask', renderIcon: createIconRenderer(MessageCircle) },
  { name: 'prep', renderIcon: createIconRenderer(NotebookPen) },
] as const;

export function TabNavigator(): ReactNode {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        sceneStyle: { backgroundColor: palette.background },
        tabBarActiveTintColor: palette.primary,
        tabBarInactiveTintColor: palette.muted,
        // The bar's height is fixed, so a scaled label would be clipped.
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: { fontFamily: FONT_FAMILIES.medium, fontSize: 12, fontWeight: 'normal' },
        tabBarStyle: {
          backgroundColor: palette.background,
          borderTopColor: palette.border,
          height: TAB_BAR_HEIGHT_POINTS + insets.bottom,
        },
      }}
    >
      {TABS.map(({ name, renderIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{ title: t(`tabs.${name}`), tabBarIcon: renderIcon }}
        />
      ))}
    </Tabs>
  );
}
