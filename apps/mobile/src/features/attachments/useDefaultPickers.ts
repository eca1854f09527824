import type { AttachmentLimits } from '@saidso/core/attachments/attachment';
import {
  type AttachmentImport,
  importAttachments,
} from '@saidso/core/attachments/import-attachments';
import type { LucideIcon } from 'lucide-react-native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../providers/services-context';

export interface AttachmentPicker {
  label: string;
  icon: LucideIcon;
  pickAttachments: (existingCount: number) => Promise<AttachmentImport>;
}

export function useDefaultPickers(limits: AttachmentLimits): AttachmentPicker[] {
  const { t } = useTranslation('attachments');
  const services = useServices();
  const { filePicker, photoPicker } = services.device;
  return [
    {
      label: t('addFile'),
      icon: Paperclip,
      async pickAttachments(existingCount) {
        const pickedFiles = await filePicker.pickFiles({ mimeTypes: ['*/*'], multiple: true });
        return importAttachments(services, pickedFiles, existingCount, limits);
      },
    },
    {
      label: t('addPhoto'),
      icon: ImagePlus,
      async pickAttachments(existingCount) {
        return importAttachments(services, await photoPicker.pickPhotos(), existingCount, limits);
      },
    },
  ];
}
