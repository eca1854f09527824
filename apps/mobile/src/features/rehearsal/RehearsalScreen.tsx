import Mic from 'lucide-react-native/icons/mic';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { usePreferencesMutation, usePreferencesQuery } from '../../providers/preferences-queries';
import { QueryContent } from '../../providers/QueryContent';
import { type BriefWithVersions, useBriefQuery } from '../prep/brief-queries';
import { useBriefParams } from '../prep/brief-route';
import { MissingBrief } from '../prep/MissingBrief';
import { RehearsalFlow } from './RehearsalFlow';

export function RehearsalScreen(): ReactNode {
  const { t } = useTranslation('rehearsal');
  const { id, versionId } = useBriefParams();
  const query = useBriefQuery(id);
  const speaksQuestions = usePreferencesQuery().data?.speaksQuestions ?? false;
  const preferencesMutation = usePreferencesMutation();

  function renderRehearsal({ brief, versions }: BriefWithVersions): ReactNode {
    const version = versions.find((candidate) => candidate.id === versionId) ?? versions.at(-1);
    if (!version?.questions.length) {
      return <EmptyState icon={Mic} title={t('unavailable.title')} hint={t('unavailable.hint')} />;
    }
    return <RehearsalFlow brief={brief} version={version} speaksQuestions={speaksQuestions} />;
  }

  return (
    <Screen>
      <StackHeader title={t('title')}>
        <IconButton
          icon={speaksQuestions ? Volume2 : VolumeOff}
          label={t(speaksQuestions ? 'muteQuestions' : 'speakQuestions')}
          onPress={() => preferencesMutation.mutate({ speaksQuestions: !speaksQuestions })}
        />
      </StackHeader>
      <QueryContent query={query}>
        {(data) => (data ? renderRehearsal(data) : <MissingBrief />)}
      </QueryContent>
    </Screen>
  );
}
