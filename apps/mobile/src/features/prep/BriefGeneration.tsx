import type { Brief } from '@saidso/core/briefs/brief';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { usePalette } from '../../theme/ThemeProvider';
import { describeGenerationError } from './brief-labels';
import { openBriefEditor } from './brief-route';
import { useVersionMutation } from './useVersionMutation';

/** Generates a version when it mounts, and shows its progress or failure. */
export function BriefGeneration({ brief }: { brief: Brief }): ReactNode {
  const { t } = useTranslation(['prep', 'common']);
  const palette = usePalette();
  const { mutate, error, abortRequest } = useVersionMutation(brief);
  useEffect(() => mutate(undefined), [mutate]);

  if (error) {
    return (
      <Banner
        tone="danger"
        title={t('brief.generationFailed')}
        message={`${describeGenerationError(error)} ${t('brief.saved')}`}
      >
        <Button size="compact" label={t('common:retry')} onPress={() => mutate(undefined)} />
        <Button
          size="compact"
          variant="neutral"
          label={t('form.editTitle')}
          onPress={() => openBriefEditor(brief.id)}
        />
      </Banner>
    );
  }
  return (
    <Card className="items-center gap-3 py-8">
      <ActivityIndicator aria-hidden color={palette.primary} />
      <AppText role="status" accessibilityLiveRegion="polite" variant="rowTitle">
        {t('brief.generating')}
      </AppText>
      <Button size="compact" variant="text" label={t('refine.stop')} onPress={abortRequest} />
    </Card>
  );
}
