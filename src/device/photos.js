import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

const PICKER_OPTIONS = { mediaTypes: ['images'], quality: 0.6 };

function getPhotoDirectory() {
  return new Directory(Paths.document, 'photos');
}

/** Moves the picker's copy out of the cache directory, which the system may empty. */
async function savePickerResult({ canceled, assets }) {
  if (canceled) return { status: 'cancelled' };
  const pickedFile = new File(assets[0].uri);
  const photoId = `${randomUUID()}${pickedFile.extension}`;
  const directory = getPhotoDirectory();
  directory.create({ idempotent: true });
  await pickedFile.move(new File(directory, photoId));
  return { status: 'saved', photoId };
}

export const photos = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return { status: 'denied' };
    return savePickerResult(await ImagePicker.launchCameraAsync(PICKER_OPTIONS));
  },

  // The system's picker needs no permission.
  async pickPhoto() {
    return savePickerResult(await ImagePicker.launchImageLibraryAsync(PICKER_OPTIONS));
  },

  getUri(photoId) {
    return new File(getPhotoDirectory(), photoId).uri;
  },

  async removePhoto(photoId) {
    const file = new File(getPhotoDirectory(), photoId);
    if (file.exists) file.delete();
  },

  async removeAllPhotos() {
    const directory = getPhotoDirectory();
    if (directory.exists) directory.delete();
  },
};
