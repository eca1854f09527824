import { formatFileSize } from '@saidso/adapters/presenters/format-file-size';
import type { HealthResponse } from '@saidso/contracts/health';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';

export function RelayHealth({ health }: { health: HealthResponse }): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <>
      <Section title={t('relay.models')}>
        <ListGroup>
          {Object.entries(health.engines).map(([name, { model, state, error }]) => (
            <ListRow
              key={name}
              label={t(`relay.engines.${name}`, { defaultValue: name })}
              description={error ? `${model}: ${error}` : model}
              value={t(`relay.states.${state}`)}
            />
          ))}
        </ListGroup>
      </Section>
      <Section title={t('relay.limits')}>
        <ListGroup>
          <ListRow
            label={t('relay.chunkLimit', {
              minutes: Math.round(health.limits.maxChunkSeconds / 60),
              size: formatFileSize(health.limits.maxChunkBytes),
            })}
            description={t('relay.chunkLimitHint')}
          />
        </ListGroup>
      </Section>
    </>
  );
}
