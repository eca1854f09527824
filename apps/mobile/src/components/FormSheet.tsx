import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface FormSheetProps extends Pick<BottomSheetProps, 'title' | 'description' | 'onClose'> {
  hasUnsavedChanges: boolean;
}

/** A sheet that asks before it discards unsaved changes. Mount it to open it. */
export function FormSheet({
  hasUnsavedChanges,
  onClose,
  children,
  ...sheetProps
}: PropsWithChildren<FormSheetProps>): ReactNode {
  const { t } = useTranslation();
  const [isDiscardPromptVisible, setIsDiscardPromptVisible] = useState(false);

  function requestClose(): void {
    if (hasUnsavedChanges) setIsDiscardPromptVisible(true);
    else onClose();
  }

  return (
    <BottomSheet isOpen onClose={requestClose} {...sheetProps}>
      {isDiscardPromptVisible && (
        <Banner tone="warning" message={t('discard.title')}>
          <Button size="compact" variant="danger" label={t('discard.confirm')} onPress={onClose} />
          <Button
            size="compact"
            variant="neutral"
            label={t('discard.cancel')}
            onPress={() => setIsDiscardPromptVisible(false)}
          />
        </Banner>
      )}
      {children}
    </BottomSheet>
  );
}
