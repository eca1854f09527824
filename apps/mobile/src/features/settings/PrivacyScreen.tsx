import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListGroup } from '../../components/ListGroup';
import { Section } from '../../components/Section';
import { LinkRow } from './LinkRow';
import { SettingsPage } from './SettingsPage';

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <SettingsPage title={t('privacy.title')} introduction={t('privacy.summary')}>
      <ListGroup>
        <LinkRow icon={Send} label={t('requests.title')} href="/settings/requests" />
      </ListGroup>
      {t('privacy.sections', { returnObjects: true }).map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          <Card className="gap-3">
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} variant="detail">
                {paragraph}
              </AppText>
            ))}
          </Card>
        </Section>
      ))}
    </SettingsPage>
  );
}
