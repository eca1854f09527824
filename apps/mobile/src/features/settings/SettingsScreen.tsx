import { getRelayHost } from '@saidso/core/settings/relay-connection';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Server from 'lucide-react-native/icons/server';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { StackHeader } from '../../components/StackHeader';
import { QueryContent } from '../../providers/QueryContent';
import { DeleteAllDataRow } from './DeleteAllDataRow';
import { LinkRow } from './LinkRow';
import { PreferenceSections } from './PreferenceSections';
import { useRelayConnection } from './relay-queries';
import { useSettingsQuery } from './settings-queries';
import { StorageUsageRow } from './StorageUsageRow';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation('settings');
  const query = useSettingsQuery();
  const connection = useRelayConnection();
  return (
    <Screen>
      <StackHeader title={t('title')} />
      <QueryContent query={query}>
        {(settings) => (
          <ScreenScrollView>
            <Section title={t('groups.connections')}>
              <ListGroup>
                <LinkRow
                  icon={Server}
                  label={t('relay.title')}
                  description={connection ? getRelayHost(connection) : t('relay.notConnected')}
                  href="/settings/relay"
                />
                <LinkRow
                  icon={Video}
                  label={t('meetings')}
                  description={t('meetingsHint')}
                  href="/settings/meetings"
                />
              </ListGroup>
            </Section>
            <PreferenceSections settings={settings} />
            <Section title={t('groups.data')}>
              <ListGroup>
                <LinkRow icon={ShieldCheck} label={t('privacy.title')} href="/settings/privacy" />
                <LinkRow icon={Archive} label={t('backup.title')} href="/settings/backup" />
                <LinkRow
                  icon={ArchiveRestore}
                  label={t('restore.title')}
                  href="/settings/restore"
                />
                <StorageUsageRow />
              </ListGroup>
            </Section>
            <ListGroup>
              <DeleteAllDataRow />
            </ListGroup>
          </ScreenScrollView>
        )}
      </QueryContent>
    </Screen>
  );
}
