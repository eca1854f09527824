import nativeClipboard from 'expo-clipboard/build/ExpoClipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard/build/ExpoClipboard', () => ({ setStringAsync: jest.fn() }));

test('copyHtml declares its content as HTML', async () => {
  await clipboard.copyHtml('<p>Notes</p>');

  expect(nativeClipboard.setStringAsync).toHaveBeenCalledWith('<p>Notes</p>', {
    inputFormat: 'html',
  });
});
