import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { useAccountSync } from '../../src/hooks/useAccountSync';
import { useCars } from '../../src/hooks/useCars';
import { createRefusal } from '../support/fakeApi';
import { renderScreen } from '../support/renderScreen';
import { PANDA } from './records';

function FirstCarText() {
  useAccountSync();
  return <Text>{useCars().cars[0]?.nickname}</Text>;
}

test('fetches the cars and stays again after a server error', async () => {
  const getCars = jest
    .fn(() => ({ items: [PANDA] }))
    .mockReturnValueOnce(createRefusal(503, 'service_unavailable', 'Try again.'));

  await renderScreen(FirstCarText, { responses: { 'GET /cars': getCars } });

  expect(await screen.findByText('Panda')).toBeOnTheScreen();
});
