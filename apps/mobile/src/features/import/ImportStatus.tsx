import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { BackdatedImportBanner } from './BackdatedImportBanner';
import { ImportProgress } from './ImportProgress';

/** Shows failures one at a time, because a selection can have many files. */
export function ImportStatus(): ReactNode {
  const { t } = useTranslation('imports');
  const { imports } = useServices();
  const [failure, ...laterFailures] = useStore(imports.state, (state) => state.failures);
  return (
    <>
      <ImportProgress />
      {failure && (
        <Banner
          tone="danger"
          title={t('failed', { name: failure.fileName ?? t('sharedAudio') })}
          message={describeError(failure.error)}
        >
          <Button
            size="compact"
            variant="neutral"
            label={t('dismiss')}
            onPress={() => imports.clearFailures()}
          />
          {laterFailures.length > 0 && (
            <Button
              size="compact"
              variant="neutral"
              label={t('next', { count: laterFailures.length })}
              onPress={() => imports.removeFirstFailure()}
            />
          )}
        </Banner>
      )}
      <BackdatedImportBanner />
    </>
  );
}
