import type { BriefVersion } from '@saidso/core/briefs/brief';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip } from '../../components/Chip';

interface VersionChipsProps {
  versions: BriefVersion[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Newest first, so that a new version is visible without scrolling. */
export function VersionChips({ versions, selectedIndex, onSelect }: VersionChipsProps): ReactNode {
  const { t } = useTranslation('prep');
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="shrink-0 grow-0">
      <View role="tablist" aria-label={t('brief.versions')} className="flex-row gap-2 px-4">
        {[...versions.entries()].reverse().map(([index, { id, versionNumber }]) => (
          <Chip
            key={id}
            role="tab"
            aria-selected={index === selectedIndex}
            isSelected={index === selectedIndex}
            label={t('brief.version', { versionNumber })}
            onPress={() => onSelect(index)}
          />
        ))}
      </View>
    </ScrollView>
  );
}
