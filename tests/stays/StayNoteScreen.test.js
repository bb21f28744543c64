import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import StayNoteScreen from '../../src/screens/stays/StayNoteScreen';
import { renderScreen } from '../support/renderScreen';

async function renderNote(deviceState) {
  const result = await renderScreen(StayNoteScreen, { params: { stayId: 'stay' }, deviceState });
  return {
    ...result,
    press: async (name) => result.user.press(await screen.findByRole('button', { name })),
  };
}

test('stores the text as it is typed, and sends nothing', async () => {
  const { user, requests } = await renderNote();

  await user.type(screen.getByLabelText('Note'), 'Level 2');

  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(storedItems)).toContain('Level 2');
  expect(JSON.stringify(requests)).not.toContain('Level 2');
});

test('a new photo replaces the file of the previous one', async () => {
  const { press, device } = await renderNote();
  await press(/Take a photo/);
  const [firstPhotoId] = device.getState().photoIds;

  await press(/Take a new photo/);

  await waitFor(() => expect(device.getState().photoIds).not.toContain(firstPhotoId));
  expect(screen.getByRole('img', { name: 'Photo of the spot' })).toBeOnTheScreen();
});

test('removing the photo deletes its file', async () => {
  const { press, device } = await renderNote();
  await press(/Choose from your photos/);

  await press(/Remove the photo/);
  await press('Delete');

  await waitFor(() => expect(device.getState().photoIds).toEqual([]));
});

test('a refused camera offers the settings', async () => {
  const { press } = await renderNote({ cameraPermission: 'denied' });

  await press(/Take a photo/);

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
});
