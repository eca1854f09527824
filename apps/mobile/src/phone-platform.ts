import type { AppPlatform } from './app-platform';
import { NativeDateTimeInput } from './components/NativeDateTimeInput';
import { applyAppearance } from './platform/appearance';
import { registerBackgroundWork } from './platform/background-work';
import { phoneDevice } from './platform/phone-device';

export const phonePlatform: AppPlatform = {
  device: phoneDevice,
  DateTimeInput: NativeDateTimeInput,
  applyAppearance,
  registerBackgroundWork,
};
