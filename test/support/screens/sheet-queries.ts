import { screen } from '@testing-library/react-native';

/** Returns the open sheet's panel, which is the only view that handles VoiceOver's escape gesture. */
export function getSheetPanel() {
  return screen.UNSAFE_root.find(
    ({ type, props }) => type === 'View' && props.onAccessibilityEscape,
  );
}
