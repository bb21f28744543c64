import { File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { photos } from '../../src/device/photos';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));

async function createPickerResult() {
  const file = new File(Paths.cache, 'picked.jpg');
  file.create({ overwrite: true });
  await file.write('image bytes');
  return { canceled: false, assets: [{ uri: file.uri }] };
}

async function takePhoto() {
  ImagePicker.launchCameraAsync.mockResolvedValue(await createPickerResult());
  return (await photos.takePhoto()).photoId;
}

test("stores a photo in the app's document directory", async () => {
  const uri = photos.getUri(await takePhoto());

  expect(uri.startsWith(Paths.document.uri)).toBe(true);
  expect(await new File(uri).text()).toBe('image bytes');
});

test("leaves no copy in the picker's cache", async () => {
  await takePhoto();

  expect(new File(Paths.cache, 'picked.jpg').exists).toBe(false);
});

test('reports a denied camera permission', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });

  expect(await photos.takePhoto()).toEqual({ status: 'denied' });
});

test('reports a cancelled choice', async () => {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await photos.pickPhoto()).toEqual({ status: 'cancelled' });
});

test('removes a photo, also when asked twice', async () => {
  const photoId = await takePhoto();

  await photos.removePhoto(photoId);
  await photos.removePhoto(photoId);

  expect(new File(photos.getUri(photoId)).exists).toBe(false);
});

test('removes every photo', async () => {
  const photoIds = [await takePhoto(), await takePhoto()];

  await photos.removeAllPhotos();

  expect(photoIds.map((id) => new File(photos.getUri(id)).exists)).toEqual([false, false]);
});
