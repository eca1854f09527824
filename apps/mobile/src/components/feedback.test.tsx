import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';

import { FormField } from './FormField';
import { useKeyboardHeight } from './useKeyboardHeight';

const KEYBOARD_EVENT = { endCoordinates: { height: 300 } };

test("a field's error is announced only on iOS", () => {
  const expectedCalls = Platform.select({ ios: [['Enter a title']], android: [] });

  render(<FormField label="Title" error="Enter a title" />);

  expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

test('useKeyboardHeight returns the height of a visible keyboard', () => {
  const { result } = renderHook(useKeyboardHeight);

  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));

  expect(result.current).toBe(300);
});

test('useKeyboardHeight returns 0 after the keyboard hides', () => {
  const { result } = renderHook(useKeyboardHeight);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', KEYBOARD_EVENT));

  act(() => DeviceEventEmitter.emit('keyboardDidHide', KEYBOARD_EVENT));

  expect(result.current).toBe(0);
});
