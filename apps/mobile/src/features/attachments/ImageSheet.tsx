import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, useWindowDimensions } from 'react-native';

import { BottomSheet, type BottomSheetProps } from '../../components/BottomSheet';
import { Button } from '../../components/Button';

const WINDOW_HEIGHT_FRACTION = 0.55;

interface ImageSheetProps extends BottomSheetProps {
  uri: string;
  onOpenElsewhere: () => void;
}

export function ImageSheet({ uri, onOpenElsewhere, ...sheetProps }: ImageSheetProps): ReactNode {
  const { t } = useTranslation('attachments');
  const height = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
  return (
    <BottomSheet {...sheetProps}>
      <Image
        accessible
        aria-label={sheetProps.title}
        source={{ uri }}
        resizeMode="contain"
        style={{ height }}
      />
      <Button
        variant="neutral"
        icon={ExternalLink}
        label={t('openElsewhere')}
        onPress={onOpenElsewhere}
      />
    </BottomSheet>
  );
}
