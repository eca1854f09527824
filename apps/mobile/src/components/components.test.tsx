import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Image, Modal, Platform, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { getSheetPanel } from '../../../../test/support/screens/sheet-queries';
import { hideKeyboard, showKeyboard } from '../../../../test/support/screens/system-events';
import { i18n } from '../locales/i18n';
import { BottomSheet } from './BottomSheet';
import { FormField } from './FormField';
import { FormSheet } from './FormSheet';
import { KeyboardHeightProvider, useKeyboardHeight } from './KeyboardHeightProvider';
import { MarkdownText } from './MarkdownText';
import { showToast } from './toast-store';
import { ToastOutlet } from './ToastOutlet';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <SafeAreaInsetsContext value={INSETS}>
        <KeyboardHeightProvider>{children}</KeyboardHeightProvider>
      </SafeAreaInsetsContext>
    </I18nextProvider>
  );
}

function renderFormSheet(hasUnsavedChanges: boolean) {
  const onClose = jest.fn();
  render(
    <FormSheet title="Rename" hasUnsavedChanges={hasUnsavedChanges} onClose={onClose}>
      <Text>Form</Text>
    </FormSheet>,
    { wrapper: Providers },
  );
  return onClose;
}

/** Android's back button sends this event to a visible modal. */
function requestModalClose() {
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
}

test("a field's error is announced only on iOS", () => {
  const expectedCalls = Platform.select({ ios: [['Enter a title']], android: [] });

  render(<FormField label="Title" error="Enter a title" />);

  expect(jest.mocked(AccessibilityInfo).announceForAccessibility.mock.calls).toEqual(expectedCalls);
});

test('MarkdownText shows an image as its description', () => {
  render(<MarkdownText markdown="![Chart](http://127.0.0.1/chart.png)" />);

  expect(screen.getByText('Chart')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryAllByType(Image)).toEqual([]);
});

test('a second outlet does not prolong a toast', async () => {
  jest.useFakeTimers();
  render(<ToastOutlet />, { wrapper: Providers });
  act(() => showToast({ message: 'Dismissed' }));
  await act(() => jest.advanceTimersByTimeAsync(5_000));

  screen.rerender(
    <>
      <ToastOutlet />
      <ToastOutlet edge="top" />
    </>,
  );
  await act(() => jest.advanceTimersByTimeAsync(1_000));
  jest.useRealTimers();

  expect(screen.queryByText('Dismissed')).toBeNull();
});

test('useKeyboardHeight returns 0 after the keyboard hides', async () => {
  const { result } = renderHook(useKeyboardHeight, { wrapper: Providers });
  await showKeyboard(300);

  await hideKeyboard();

  expect(result.current).toBe(0);
});

describe('BottomSheet', () => {
  test('clears the bottom inset', () => {
    render(<BottomSheet isOpen title="Share" onClose={jest.fn()} />, { wrapper: Providers });

    expect(getSheetPanel()).toHaveStyle({ paddingBottom: INSETS.bottom });
  });

  test('clears a keyboard that was visible before it opened', async () => {
    const expectedPadding = Platform.select({ ios: 300, android: 300 + INSETS.bottom });
    render(<Text>Screen</Text>, { wrapper: Providers });
    await showKeyboard(300);

    screen.rerender(<BottomSheet isOpen title="Share" onClose={jest.fn()} />);

    expect(getSheetPanel()).toHaveStyle({ paddingBottom: expectedPadding });
  });
});

describe('FormSheet', () => {
  test('closes at once without unsaved changes', () => {
    const onClose = renderFormSheet(false);

    requestModalClose();

    expect(onClose).toHaveBeenCalled();
  });

  test('asks before it discards unsaved changes', () => {
    const onClose = renderFormSheet(true);

    requestModalClose();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('returns to the form when its question is closed', () => {
    renderFormSheet(true);
    requestModalClose();

    requestModalClose();

    expect(screen.getByText('Form')).toBeOnTheScreen();
  });
});
