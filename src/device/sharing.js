import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedDirectory() {
  return new Directory(Paths.cache, 'shared');
}

export const sharing = {
  async shareText(message) {
    await Share.share({ message });
  },

  // The file outlives the call: on Android the receiving app may read it later.
  async shareJsonFile(fileName, value) {
    const file = new File(getSharedDirectory(), fileName);
    file.create({ intermediates: true, overwrite: true });
    await file.write(JSON.stringify(value, null, 2));
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },

  async removeSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) directory.delete();
  },
};
