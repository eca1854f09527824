import { File, Paths } from 'expo-file-system';
import { composeAsync } from 'expo-mail-composer';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';

import { mailComposer } from './mail-composer';
import { printer } from './printer';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));

function mockPrintedFile() {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write(new Uint8Array([1, 2, 3]));
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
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

  expect(composeAsync).toHaveBeenCalledWith({
    recipients: ['me@example.com'],
    subject: 'Launch',
    ...expectedBody,
  });
});
