import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, type BottomSheetProps } from './BottomSheet';
import { Button } from './Button';

interface FormSheetProps extends Omit<BottomSheetProps, 'isOpen' | 'onDismiss'> {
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
  const [isConfirming, setIsConfirming] = useState(false);

  // The question replaces the form, in which it could be scrolled out of view.
  if (isConfirming) {
    const resumeEditing = (): void => setIsConfirming(false);
    return (
      <BottomSheet
        isOpen
        title={t('discard.title')}
        description={t('discard.message')}
        onClose={resumeEditing}
      >
        <Button variant="danger" label={t('discard.confirm')} onPress={onClose} />
        <Button variant="neutral" label={t('discard.cancel')} onPress={resumeEditing} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      onClose={hasUnsavedChanges ? () => setIsConfirming(true) : onClose}
      {...sheetProps}
    >
      {children}
    </BottomSheet>
  );
}
