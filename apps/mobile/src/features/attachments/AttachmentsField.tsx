import type { Attachment, AttachmentLimits } from '@saidso/core/attachments/attachment';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/Button';
import { FormField } from '../../components/FormField';
import { describeError } from '../../providers/describe-error';
import { AttachmentChip } from './AttachmentChip';
import { type AttachmentPicker, useDefaultPickers } from './useDefaultPickers';

const IMPORT_MUTATION_KEY = ['import-attachments'];

interface AttachmentsFieldProps {
  value: Attachment[];
  onChange: (attachments: Attachment[]) => void;
  limits: AttachmentLimits;
  /** Replaces the pickers for any file and for photos. */
  pickers?: AttachmentPicker[];
}

/** A form must not be saved while this is true, or it would omit the files being encrypted. */
export function useIsImportingAttachments(): boolean {
  return useIsMutating({ mutationKey: IMPORT_MUTATION_KEY }) > 0;
}

export function AttachmentsField({
  value,
  onChange,
  limits,
  pickers,
}: AttachmentsFieldProps): ReactNode {
  const { t } = useTranslation('attachments');
  const defaultPickers = useDefaultPickers(limits);
  const importMutation = useMutation({
    mutationKey: IMPORT_MUTATION_KEY,
    mutationFn: (picker: AttachmentPicker) => picker.pickAttachments(value.length),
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
        <View className="mb-0.5 flex-row flex-wrap gap-2">
          {value.map((attachment) => (
            <AttachmentChip
              key={attachment.id}
              attachment={attachment}
              onRemove={() => onChange(value.filter(({ id }) => id !== attachment.id))}
            />
          ))}
        </View>
      )}
      <View className="flex-row flex-wrap gap-2">
        {(pickers ?? defaultPickers).map((picker) => (
          <Button
            key={picker.label}
            variant="neutral"
            size="compact"
            icon={picker.icon}
            label={picker.label}
            disabled={importMutation.isPending}
            isLoading={importMutation.isPending && importMutation.variables.label === picker.label}
            onPress={() => importMutation.mutate(picker)}
            className="grow"
          />
        ))}
      </View>
    </FormField>
  );
}
