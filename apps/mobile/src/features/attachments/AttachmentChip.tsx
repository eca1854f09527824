import { formatFileSize } from '@saidso/adapters/presenters/format-file-size';
import type { Attachment } from '@saidso/core/attachments/attachment';
import { useMutation, useQuery } from '@tanstack/react-query';
import FileText from 'lucide-react-native/icons/file-text';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, Pressable, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ThemedIcon } from '../../components/ThemedIcon';
import { useServices } from '../../providers/services-context';
import { ImageSheet } from './ImageSheet';
import { usePlaintextFile } from './usePlaintextFile';

interface AttachmentChipProps {
  attachment: Attachment;
  onRemove: () => void;
}

/** An image opens in the app. Any other file, or an image that fails to decode, opens in another. */
export function AttachmentChip({ attachment, onRemove }: AttachmentChipProps): ReactNode {
  const { t } = useTranslation('attachments');
  const { fileViewer } = useServices().device;
  const { name, mime, file } = attachment;
  const [isImage, setIsImage] = useState(mime.startsWith('image/'));
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const getPlaintextFile = usePlaintextFile(attachment);
  const preview = useQuery({
    queryKey: ['attachment-preview', useId()],
    queryFn: getPlaintextFile,
    enabled: isImage,
  });
  const openMutation = useMutation({
    mutationFn: async () => fileViewer.openFile({ ...(await getPlaintextFile()), mimeType: mime }),
  });
  const imageUri = isImage ? preview.data?.uri : undefined;

  return (
    <View className="max-w-full flex-row items-center rounded-full border border-border bg-control">
      <Pressable
        role="button"
        aria-label={t('open', { name })}
        disabled={openMutation.isPending || preview.isLoading}
        onPress={() => (imageUri ? setIsSheetOpen(true) : openMutation.mutate())}
        className="min-h-11 shrink flex-row items-center gap-2 pl-1.5 active:opacity-70"
      >
        <View
          aria-hidden
          className="h-8 w-8 items-center justify-center overflow-hidden rounded-full bg-background"
        >
          {imageUri ? (
            <Image
              source={{ uri: imageUri }}
              resizeMethod="resize"
              onError={() => setIsImage(false)}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <ThemedIcon icon={FileText} color="secondary" size={16} />
          )}
        </View>
        <AppText variant="label" className="shrink" numberOfLines={1} ellipsizeMode="middle">
          {name}
        </AppText>
        <AppText variant="caption" color="muted">
          {formatFileSize(file.sizeBytes)}
        </AppText>
      </Pressable>
      <IconButton variant="plain" icon={X} label={t('remove', { name })} onPress={onRemove} />
      {imageUri !== undefined && (
        <ImageSheet
          isOpen={isSheetOpen}
          title={name}
          uri={imageUri}
          onOpenElsewhere={openMutation.mutate}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}
