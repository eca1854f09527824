import { createBriefDocument } from '@saidso/adapters/presenters/brief-document';
import { formatDateTime } from '@saidso/adapters/presenters/format-time';
import type { Brief, BriefVersion } from '@saidso/core/briefs/brief';
import { deleteBrief } from '@saidso/core/briefs/delete-brief';
import { resolveMoment } from '@saidso/core/briefs/resolve-moment';
import { useMutation } from '@tanstack/react-query';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileDown from 'lucide-react-native/icons/file-down';
import Mail from 'lucide-react-native/icons/mail';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/IconButton';
import { type MenuItem, MenuSheet } from '../../components/MenuSheet';
import { navigateBack } from '../../components/navigate-back';
import { useServices } from '../../providers/services-context';
import { useDestructiveConfirmation } from '../../providers/useDestructiveConfirmation';
import { EmailAddressSheet } from '../export/EmailAddressSheet';
import type { DocumentLoader } from '../export/export-queries';
import { ExportIndicator } from '../export/ExportIndicator';
import { ShareFormatSheet } from '../export/ShareFormatSheet';
import { useDocumentExport } from '../export/useDocumentExport';
import { describeSource } from './brief-labels';
import { openBriefEditor } from './brief-route';

interface BriefMenuProps {
  brief: Brief;
  /** The version on screen, which is the one that is exported. */
  version: BriefVersion | undefined;
}

export function BriefMenu({ brief, version }: BriefMenuProps): ReactNode {
  const { t } = useTranslation(['prep', 'common', 'share']);
  const services = useServices();
  const { clock } = services.device;
  const [activeSheet, setActiveSheet] = useState<'menu' | 'share' | null>(null);
  const closeSheet = (): void => setActiveSheet(null);

  const loadDocument: DocumentLoader = async () => {
    if (!version) return null;
    const date = brief.meetingAt && formatDateTime(brief.meetingAt, clock.getCurrentTime());
    const versionLabel = t('brief.version', { versionNumber: version.versionNumber });
    return createBriefDocument(version, {
      title: brief.meetingTitle,
      subtitle: [date, versionLabel].filter(Boolean).join(' · '),
      questionsHeading: t('brief.questions'),
      describeSource: async (source) =>
        describeSource(source, await resolveMoment(services.stores, source)),
    });
  };
  const { isExporting, shareDocument, emailDocument, addressSheetProps } =
    useDocumentExport(loadDocument);
  const deleteMutation = useMutation({
    mutationFn: () => deleteBrief(services, brief.id),
    onSuccess: navigateBack,
  });

  const confirmDeletion = useDestructiveConfirmation(t('deletion.title'), t('deletion.message'));

  const exportItems: MenuItem[] = [
    { icon: FileDown, label: t('share:exportPdf'), onPress: () => shareDocument('pdf') },
    { icon: Share, label: t('share:share'), onPress: () => setActiveSheet('share') },
    { icon: Mail, label: t('brief.email'), onPress: emailDocument },
  ];
  const items: MenuItem[] = [
    { icon: Pencil, label: t('form.editTitle'), onPress: () => openBriefEditor(brief.id) },
    ...(version ? exportItems : []),
    {
      icon: Trash,
      label: t('common:delete'),
      isDestructive: true,
      onPress: () => void confirmDeletion(deleteMutation.mutate),
    },
  ];

  return (
    <>
      {isExporting ? (
        <ExportIndicator />
      ) : (
        <IconButton
          icon={Ellipsis}
          label={t('brief.menu')}
          onPress={() => setActiveSheet('menu')}
        />
      )}
      <MenuSheet
        isOpen={activeSheet === 'menu'}
        title={brief.meetingTitle}
        items={items}
        onClose={closeSheet}
      />
      <ShareFormatSheet
        isOpen={activeSheet === 'share'}
        onSelect={shareDocument}
        onClose={closeSheet}
      />
      {addressSheetProps && <EmailAddressSheet {...addressSheetProps} />}
    </>
  );
}
