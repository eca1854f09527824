import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { fileViewer } from './file-viewer';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/plan.pdf', name: 'plan.pdf', mimeType: 'application/pdf' };

if (Platform.OS === 'ios') {
  test('offers the file in the share sheet', async () => {
    await fileViewer.openFile(FILE);

    expect(shareAsync).toHaveBeenCalledWith(FILE.uri, expect.anything());
  });
} else {
  test('starts a VIEW intent with read permission', async () => {
    await fileViewer.openFile(FILE);

    expect(startActivityAsync).toHaveBeenCalledWith(
      'android.intent.action.VIEW',
      expect.objectContaining({ type: FILE.mimeType, flags: 1 }),
    );
  });

  test('rejects with no_file_viewer when no activity handles the intent', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('No Activity found'));

    await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({ code: 'no_file_viewer' });
  });
}
