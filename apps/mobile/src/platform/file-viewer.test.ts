import { File } from 'expo-file-system';
import nativeIntentLauncher from 'expo-intent-launcher/build/ExpoIntentLauncher';
import nativeSharing from 'expo-sharing/build/SharingNativeModule';
import { Platform } from 'react-native';

import { fileViewer } from './file-viewer';

jest.mock('expo-intent-launcher/build/ExpoIntentLauncher', () => ({ startActivity: jest.fn() }));
jest.mock('expo-sharing/build/SharingNativeModule', () => ({ shareAsync: jest.fn() }));

const FILE = { uri: 'file:///cache/plan.pdf', name: 'plan.pdf', mimeType: 'application/pdf' };
const CONTENT_URI = 'content://provider/cache/plan.pdf';

if (Platform.OS === 'ios') {
  test('offers the file in the share sheet', async () => {
    await fileViewer.openFile(FILE);

    expect(nativeSharing.shareAsync).toHaveBeenCalledWith(FILE.uri, {
      dialogTitle: FILE.name,
      mimeType: FILE.mimeType,
    });
  });
} else {
  test('starts a VIEW intent that may read the content URI', async () => {
    jest.spyOn(File.prototype, 'contentUri', 'get').mockReturnValue(CONTENT_URI);

    await fileViewer.openFile(FILE);

    expect(nativeIntentLauncher.startActivity).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: CONTENT_URI,
      type: FILE.mimeType,
      flags: 1,
    });
  });

  test('rejects with no_file_viewer when no activity handles the intent', async () => {
    nativeIntentLauncher.startActivity.mockRejectedValueOnce(new Error('No Activity found'));

    await expect(fileViewer.openFile(FILE)).rejects.toMatchObject({ code: 'no_file_viewer' });
  });
}
