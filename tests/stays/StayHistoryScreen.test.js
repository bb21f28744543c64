import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { usePendingMutationCount } from '../../src/hooks/usePendingMutationCount';
import StayHistoryScreen from '../../src/screens/stays/StayHistoryScreen';
import { renderScreen } from '../support/renderScreen';
import { buildResponses, buildStay, getTimestamp, setTimeOfDay } from './records';

const TODAY_STAY = buildStay({ endedAt: getTimestamp('15:05') });
const YESTERDAY_STAY = buildStay({
  id: 'older',
  street: 'Viale Piave',
  startAt: '2027-03-09T08:00:00Z',
  endedAt: '2027-03-09T08:40:00Z',
});

beforeEach(() => setTimeOfDay('18:00'));

test('lists the stays under their day, with the car, start and duration', async () => {
  await renderScreen(StayHistoryScreen, {
    responses: buildResponses({ stays: [YESTERDAY_STAY, TODAY_STAY] }),
  });

  const texts = await screen.findAllByText(/^(Today|Yesterday|Panda.*)$/);

  expect(texts.map(({ children }) => children.join(''))).toEqual([
    'Today',
    'Panda · 14:00 · 1\u00A0h 5\u00A0min',
    'Yesterday',
    'Panda · 09:00 · 40\u00A0min',
  ]);
});

test('loads the next page at the end of the list', async () => {
  const getPage = ({ params }) =>
    params.cursor
      ? { items: [YESTERDAY_STAY], nextCursor: null }
      : { items: [TODAY_STAY], nextCursor: 'next' };

  await renderScreen(StayHistoryScreen, { responses: { 'GET /stays': getPage } });

  expect(await screen.findByText('Viale Piave')).toBeOnTheScreen();
});

test('a stay deleted offline leaves the list', async () => {
  const { user, setDeviceState } = await renderScreen(StayHistoryScreen, {
    responses: buildResponses({ stays: [TODAY_STAY] }),
  });
  await screen.findByText('Via Omboni');
  await setDeviceState({ isOnline: false });

  await user.press(screen.getByRole('button', { name: 'Delete the stay from 14:00' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(screen.queryByText('Via Omboni')).not.toBeOnTheScreen());
});

test('a deleted stay does not return when the server acknowledges the deletion', async () => {
  const HistoryWithQueue = (props) => (
    <>
      <StayHistoryScreen {...props} />
      <Text>{`${usePendingMutationCount()} pending`}</Text>
    </>
  );
  const deletion = Promise.withResolvers();
  const { user } = await renderScreen(HistoryWithQueue, {
    responses: {
      ...buildResponses({ stays: [TODAY_STAY] }),
      'DELETE /stays/stay': () => deletion.promise,
    },
  });
  await user.press(await screen.findByRole('button', { name: 'Delete the stay from 14:00' }));
  await user.press(screen.getByRole('button', { name: 'Delete' }));
  await screen.findByText('1 pending');

  deletion.resolve();
  await screen.findByText('0 pending');

  expect(screen.queryByText('Via Omboni')).not.toBeOnTheScreen();
});

test('has an empty state', async () => {
  await renderScreen(StayHistoryScreen);

  expect(await screen.findByRole('heading', { name: 'No past stays yet' })).toBeOnTheScreen();
});

test('offers a retry when nothing could be loaded', async () => {
  await renderScreen(StayHistoryScreen, { deviceState: { isOnline: false } });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
