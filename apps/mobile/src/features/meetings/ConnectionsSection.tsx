import { MEETING_PLATFORMS } from '@saidso/contracts/meeting-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { describeError } from '../../providers/describe-error';
import { RelaySettingsButton } from '../settings/RelaySettingsButton';
import { ConnectionRow } from './ConnectionRow';
import { useAvailablePlatformsQuery } from './meeting-queries';

export function ConnectionsSection(): ReactNode {
  const { t } = useTranslation(['meetings', 'common']);
  const query = useAvailablePlatformsQuery();
  return (
    <Section title={t('connections.title')}>
      {query.isError && (
        <Banner tone="warning" message={describeError(query.error)}>
          <Button
            size="compact"
            variant="neutral"
            label={t('common:retry')}
            onPress={() => void query.refetch()}
          />
          <RelaySettingsButton />
        </Banner>
      )}
      <ListGroup>
        {MEETING_PLATFORMS.map((platform) => (
          <ConnectionRow
            key={platform}
            platform={platform}
            isUnavailable={query.isSuccess && !query.data.includes(platform)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
