import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export interface FormFieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FormField({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FormFieldProps>): ReactNode {
  useVoiceOverAnnouncement(error);
  return (
    <View className="gap-1.5">
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {children}
      {error !== undefined && (
        <AppText role="alert" accessibilityLiveRegion="polite" variant="caption" color="danger">
          {error}
        </AppText>
      )}
      {hint !== undefined && (
        <AppText variant="caption" color="muted">
          {hint}
        </AppText>
      )}
    </View>
  );
}
