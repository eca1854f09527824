import { EXPORT_FORMATS, type ExportFormat } from '@saidso/core/export/share-document';
import type { LucideIcon } from 'lucide-react-native';
import Copy from 'lucide-react-native/icons/copy';
import FileDown from 'lucide-react-native/icons/file-down';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type MenuItem, MenuSheet } from '../../components/MenuSheet';

const ICON_BY_FORMAT: Record<ExportFormat, LucideIcon> = {
  text: MessagesSquare,
  clipboard: Copy,
  pdf: FileDown,
  docx: FileText,
  markdown: Hash,
};

interface ShareFormatSheetProps {
  isOpen: boolean;
  formats?: readonly ExportFormat[];
  /** Listed after the document's formats. */
  extraItems?: MenuItem[];
  onSelect: (format: ExportFormat) => void;
  onClose: () => void;
}

export function ShareFormatSheet({
  formats = EXPORT_FORMATS,
  extraItems,
  onSelect,
  ...sheetProps
}: ShareFormatSheetProps): ReactNode {
  const { t } = useTranslation('share');
  const items = formats.map((format): MenuItem => ({
    icon: ICON_BY_FORMAT[format],
    label: t(`formats.${format}.label`),
    description: t(`formats.${format}.description`),
    onPress: () => onSelect(format),
  }));
  return <MenuSheet title={t('share')} items={items.concat(extraItems ?? [])} {...sheetProps} />;
}
