import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import { mailComposer } from './mail-composer';
import { printer } from './printer';
import { shareSheet } from './share-sheet';

const mockCompose = jest.fn();
const mockPrintToFile = jest.fn();
const mockShare = jest.fn(async () => ({ action: 'sharedAction' }));

jest.mock('expo-mail-composer/build/ExpoMailComposer', () => ({
  composeAsync: (options) => mockCompose(options),
}));
jest.mock('expo-print/build/ExponentPrint', () => ({
  printToFileAsync: (options) => mockPrintToFile(options),
}));
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  share: (content) => mockShare(content),
}));
// This calls neither callback, as iOS does after a cancelled activity.
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: (content) => void mockShare(content),
}));

function mockPrintedFile() {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(new Uint8Array([1, 2, 3]));
  mockPrintToFile.mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

test('printToPdf returns the bytes of the printed file', async () => {
  mockPrintedFile();

  expect([...(await printer.printToPdf('<p>Notes</p>'))]).toEqual([1, 2, 3]);
});

test("printToPdf deletes the printer's plaintext file", async () => {
  const file = mockPrintedFile();

  await printer.printToPdf('<p>Notes</p>');

  expect(file.exists).toBe(false);
});

test('composeMail sends HTML on iOS and text on Android', async () => {
  const expectedBody = Platform.select({
    ios: { body: '<p>Notes</p>', isHtml: true },
    android: { body: 'Notes', isHtml: false },
  });

  await mailComposer.composeMail({
    recipient: 'me@example.com',
    subject: 'Launch',
    html: '<p>Notes</p>',
    text: 'Notes',
  });

  expect(mockCompose).toHaveBeenCalledWith({
    recipients: ['me@example.com'],
    subject: 'Launch',
    ...expectedBody,
  });
});

test('shareText resolves once the sheet has the text', async () => {
  await shareSheet.shareText({ title: 'Launch', text: 'Notes' });

  expect(mockShare).toHaveBeenCalledWith(expect.objectContaining({ message: 'Notes' }));
});
