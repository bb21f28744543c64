import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';

import { UserDataProvider } from '../../src/context/UserDataContext';

// Nothing can listen on port 0, so the socket never connects.
const API_URL = 'http://127.0.0.1:0';

test.each([
  ['in the background', () => focusManager.setFocused(false)],
  ['while offline', () => onlineManager.setOnline(false)],
])('pauses the retries of the queue %s', async (_name, deactivateApp) => {
  const queue = { resume: jest.fn(), pause: jest.fn() };
  await render(<UserDataProvider apiUrl={API_URL} session={{ token: 'token', queue }} />);

  await act(async () => deactivateApp());

  expect(queue.pause).toHaveBeenCalledTimes(1);
});
