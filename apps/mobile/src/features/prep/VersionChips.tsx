import type { BriefVersion } from '@saidso/core/briefs/brief';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '../../components/Chip';
import { ChipScroller } from '../../components/ChipScroller';

interface VersionChipsProps {
  versions: BriefVersion[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

/** Newest first, so that a new version is visible without scrolling. */
export function VersionChips({ versions, selectedIndex, onSelect }: VersionChipsProps): ReactNode {
  const { t } = useTranslation('prep');
  return (
    <ChipScroller role="tablist" aria-label={t('brief.versions')}>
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
    </ChipScroller>
  );
}
