import type { Preferences } from '@saidso/core/settings/preferences';
import { Appearance } from 'react-native';

export function applyAppearance(appearance: Preferences['appearance']): void {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}
