import { File, Paths } from 'expo-file-system';

import { photoPicker } from './photo-picker';

const mockLaunchImageLibrary = jest.fn();

jest.mock('expo-image-picker/src/ExponentImagePicker', () => ({
  launchImageLibraryAsync: (options) => mockLaunchImageLibrary(options),
}));

test('offers images, those stored only in iCloud included', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  await photoPicker.pickPhotos();

  expect(mockLaunchImageLibrary).toHaveBeenCalledWith(
    expect.objectContaining({ mediaTypes: ['images'], shouldDownloadFromNetwork: true }),
  );
});

test('returns no photos when the user cancels', async () => {
  mockLaunchImageLibrary.mockResolvedValue({ canceled: true, assets: null });

  expect(await photoPicker.pickPhotos()).toEqual([]);
});

test.each([
  ['IMG_0001.heic', 'IMG_0001.heic'],
  [null, 'copy.heic'],
])('a photo with fileName %s is named %s', async (fileName, expectedName) => {
  const copy = new File(Paths.cache, 'copy.heic');
  copy.create({ overwrite: true });
  mockLaunchImageLibrary.mockResolvedValue({
    canceled: false,
    assets: [{ uri: copy.uri, fileName }],
  });

  expect(await photoPicker.pickPhotos()).toMatchObject([{ name: expectedName }]);
});
