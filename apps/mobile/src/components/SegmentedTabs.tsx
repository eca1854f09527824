import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { mergeClasses } from '../theme/merge-classes';
import { MAX_PINNED_FONT_SCALE } from '../theme/text-scale';
import { AppText } from './AppText';

interface SegmentedTabsProps<Value extends string> {
  tabs: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  return (
    <View role="tablist" className="flex-row rounded-full bg-control">
      {tabs.map((tab) => {
        const isSelected = tab.value === value;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            className={mergeClasses(
              'min-h-11 shrink grow items-center justify-center rounded-full border px-1.5 active:opacity-70',
              isSelected ? 'border-primary bg-primary-fill' : 'border-transparent',
            )}
          >
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'secondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            >
              {tab.label}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
