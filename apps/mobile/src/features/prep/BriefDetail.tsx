import { isGenerationDue } from '@saidso/core/briefs/brief';
import { type ReactNode, useState } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { StackHeader } from '../../components/StackHeader';
import type { BriefWithVersions } from './brief-queries';
import { BriefGeneration } from './BriefGeneration';
import { BriefMenu } from './BriefMenu';
import { RefineBox } from './RefineBox';
import { SkippedPagesBanner } from './SkippedPagesBanner';
import { VersionChips } from './VersionChips';
import { VersionContent } from './VersionContent';

export function BriefDetail({ brief, versions }: BriefWithVersions): ReactNode {
  const [versionIndex, setVersionIndex] = useState(versions.length - 1);
  const version = versions[versionIndex];
  const isDue = isGenerationDue(brief, versions);
  return (
    <Screen>
      <StackHeader title={brief.meetingTitle}>
        <BriefMenu brief={brief} version={version} />
      </StackHeader>
      {versions.length > 1 && (
        <VersionChips versions={versions} selectedIndex={versionIndex} onSelect={setVersionIndex} />
      )}
      <ScreenScrollView>
        {isDue && <BriefGeneration key={brief.revision} brief={brief} />}
        <SkippedPagesBanner brief={brief} />
        {version && <VersionContent brief={brief} version={version} />}
      </ScreenScrollView>
      {version && !isDue && <RefineBox brief={brief} baseVersion={version} />}
    </Screen>
  );
}
