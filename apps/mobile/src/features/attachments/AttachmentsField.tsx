import type { Attachment, AttachmentLimits } from '@saidso/core/attachments/attachment';
import { importAttachments } from '@saidso/core/attachments/import-attachments';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { ListGroup } from '../../components/ListGroup';
import { describeError } from '../../providers/describe-error';
import { useServices } from '../../providers/services-context';
import { AttachmentRow } from './AttachmentRow';

const IMPORT_MUTATION_KEY = ['import-attachments'];

const PICKER_BUTTONS = [
  { picker: 'file', icon: Paperclip, labelKey: 'addFile' },
  { picker: 'photo', icon: ImagePlus, labelKey: 'addPhoto' },
] as const;

interface AttachmentsFieldProps {
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  limits: AttachmentLimits;
}

/** A form must not be saved while this is true, or it would omit the files being encrypted. */
export function useIsImportingAttachments(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

export function AttachmentsField({ value, onChange, limits }: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation('attachments');
  const services = useServices();
  const { filePicker, photoPicker } = services.device;
  const importMutation = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    async mutationFn(picker: 'file' | 'photo') {
      const pickedFiles =
        picker === 'photo'
          ? await photoPicker.pickPhotos()
          : await filePicker.pickFiles({ mimeTypes: ['*/*'], multiple: true });
      return importAttachments(services, pickedFiles, value.length, limits);
    },
    onSuccess: ({ attachments }) => onChange([...value, ...attachments]),
  });
  const rejectionMessages = importMutation.data?.rejections.map(({ fileName, error }) =>
    t('rejected', { fileName, reason: describeError(error) }),
  );

  return (
    <FormField
      label={t('label')}
      hint={t('limits', { ...limits })}
      error={rejectionMessages?.join('\n') || undefined}
    >
      {value.length > 0 && (
        <ListGroup>
          {value.map((attachment) => (
            <AttachmentRow
              key={attachment.id}
              attachment={attachment}
              onRemove={() => onChange(value.filter(({ id }) => id !== attachment.id))}
            />
          ))}
        </ListGroup>
      )}
      <View className="flex-row gap-2">
        {PICKER_BUTTONS.map(({ picker, icon, labelKey }) => (
          <Button
            key={picker}
            variant="neutral"
            size="compact"
            icon={icon}
            label={t(labelKey)}
            disabled={importMutation.isPending}
            isLoading={importMutation.isPending && importMutation.variables === picker}
            onPress={() => importMutation.mutate(picker)}
            className="flex-1"
          />
        ))}
      </View>
    </FormField>
  );
}
