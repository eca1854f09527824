import type { Device } from '@saidso/core/ports/device';
import type { Preferences } from '@saidso/core/settings/preferences';
import type { ComponentType } from 'react';

import type { DateTimeInputProps } from './components/date-time-input-context';

/** What an entry point supplies: the device ports, and the parts of the UI that are native. */
export interface AppPlatform {
  device: Device;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** Applies the appearance to system UI, such as the keyboard and alerts. */
  applyAppearance: (appearance: Preferences['appearance']) => void;
  /** Must be called while the entry module loads: a background launch mounts no component. */
  registerBackgroundWork: (runWork: () => Promise<void>) => void;
}
