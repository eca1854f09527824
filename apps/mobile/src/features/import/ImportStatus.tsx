import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { describeError } from '../../providers/describe-error';
import { clearImportFailures, useImportStore } from './import-store';

export function ImportStatus(): ReactNode {
  const { t } = useTranslation('imports');
  const failures = useImportStore((state) => state.failures);
  return failures.map(({ fileName, error }) => (
    <Banner
      key={fileName}
      tone="danger"
      title={t('failed', { name: fileName })}
      message={describeError(error)}
      className="mx-4 mb-2"
    >
      <Button size="compact" variant="neutral" label={t('dismiss')} onPress={clearImportFailures} />
    </Banner>
  ));
}
