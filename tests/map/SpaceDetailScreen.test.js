import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import SpaceDetailScreen from '../../src/screens/map/SpaceDetailScreen';
import { createRefusal } from '../support/fakeApi';
import { CAR, CAR_PARK, createOpenStay, createSpace, renderMapScreen } from './fixtures';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

const NOT_FOUND = createRefusal(404, 'space_not_found', 'This space is no longer available.');
const GONE_HEADING = { name: 'This space has gone' };

function renderDetail({ space = createSpace(), responses, ...options } = {}) {
  return renderMapScreen(SpaceDetailScreen, {
    params: { spaceId: 'space-1' },
    responses: {
      'GET /spaces/space-1': space,
      'POST /spaces/space-1/take': { ...space, state: 'taken' },
      ...responses,
    },
    ...options,
  });
}

async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

afterEach(() => openURL.mockClear());

test.each([
  [{}, 'Free now', 'Driver has left', /^Via Lazzaretto · freed 2 min ago$/],
  [{ departureConfirmed: false }, 'Should be free', 'Not confirmed', /stay ended 2 min ago$/],
  [{ minutes: 18 }, 'Free in 18 min', 'Still parked', /leaving at \d\d:\d\d$/],
])('describes %j as "%s"', async (fields, heading, pillLabel, timing) => {
  await renderDetail({ space: createSpace(fields) });

  expect(await screen.findByRole('heading', { name: heading })).toBeOnTheScreen();
  expect(screen.getByText(pillLabel)).toBeOnTheScreen();
  expect(screen.getByText(timing)).toBeOnTheScreen();
});

test('offers a retry when a refetch fails while the phone is online', async () => {
  let response = createSpace();
  await renderDetail({ responses: { 'GET /spaces/space-1': () => response } });
  await screen.findByRole('heading', { name: 'Free now' });

  response = createRefusal(500, 'server_error', 'Server error.');
  await act(() => focusManager.onFocus());

  expect(await screen.findByText('Couldn’t update: this space may have gone.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('shows the distance and the route from the driver', async () => {
  await renderDetail();

  expect(await screen.findByText('240 m')).toBeOnTheScreen();
  expect(screen.getByTestId('route').props.from).toMatchObject({ lat: 45.477, lng: 9.2085 });
});

test('warns about a restricted zone by name', async () => {
  await renderDetail({ zones: [{ id: 1, name: 'Area C', type: 'AREA_C' }] });

  expect(await screen.findByText('Restricted zone: Area C')).toBeOnTheScreen();
});

test('shows the reason and a retry when the space does not load', async () => {
  let response = createRefusal(429, 'too_many_requests', 'Try again in a minute.');
  const { user } = await renderDetail({ responses: { 'GET /spaces/space-1': () => response } });
  await screen.findByText('Try again in a minute.');

  response = createSpace();
  await pressButton(user, 'Retry');

  expect(await screen.findByRole('heading', { name: 'Free now' })).toBeOnTheScreen();
});

describe('Drive there', () => {
  test('opens the maps app even when the server is unreachable', async () => {
    const { user } = await renderDetail();

    await pressButton(user, 'Drive there');

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('45.479158,9.208500'));
  });

  test('leaves the driver out of the count of others', async () => {
    const { user } = await renderDetail({
      responses: { 'PUT /spaces/space-1/en-route': createSpace({ enRouteCount: 2 }) },
    });

    await pressButton(user, 'Drive there');

    await screen.findByRole('button', { name: 'Not going' });
    expect(await screen.findByText('other on the way')).toBeOnTheScreen();
  });

  test('stops counting a driver who is not going', async () => {
    const { user } = await renderDetail({
      responses: {
        'PUT /spaces/space-1/en-route': createSpace({ enRouteCount: 1 }),
        'DELETE /spaces/space-1/en-route': null,
      },
    });
    await pressButton(user, 'Drive there');

    await pressButton(user, 'Not going');

    await waitFor(() => expect(screen.queryByRole('button', { name: 'Not going' })).toBeNull());
  });

  test('offers the next space if this one is gone on return from the maps app', async () => {
    let response = createSpace();
    const { user, navigations } = await renderDetail({
      spaces: [response, createSpace({ id: 'space-2', meters: 500 })],
      responses: { 'GET /spaces/space-1': () => response },
    });
    await pressButton(user, 'Drive there');

    await act(async () => focusManager.setFocused(false));
    response = NOT_FOUND;
    await act(async () => focusManager.setFocused(true));
    await pressButton(user, 'Show the next space');

    expect(navigations).toMatchObject([{ name: 'SpaceDetail', params: { spaceId: 'space-2' } }]);
  });
});

describe('a space that is gone', () => {
  test('is replaced on space_removed', async () => {
    const { receiveEvent } = await renderDetail();
    await screen.findByRole('heading', { name: 'Free now' });

    await receiveEvent('space_removed', { id: 'space-1' });

    expect(await screen.findByRole('heading', GONE_HEADING)).toBeOnTheScreen();
  });

  test('offers a car park when no other space is near', async () => {
    await renderDetail({ carParks: [CAR_PARK], responses: { 'GET /spaces/space-1': NOT_FOUND } });

    expect(await screen.findByText('Machiavelli')).toBeOnTheScreen();
  });
});

describe('I took it', () => {
  test('offers the next space to a driver who loses the race', async () => {
    const { user } = await renderDetail({
      spaces: [createSpace({ id: 'space-2', street: 'Via Lecco' })],
      responses: { 'POST /spaces/space-1/take': createRefusal(409, 'space_taken', 'Taken.') },
    });

    await pressButton(user, 'I took it');

    expect(await screen.findByRole('heading', GONE_HEADING)).toBeOnTheScreen();
    expect(await screen.findByText('Via Lecco')).toBeOnTheScreen();
  });

  test('starts the driver’s own stay at the space with one more tap', async () => {
    const { user, listRequests } = await renderDetail({
      space: createSpace({ lat: 45.4781, lng: 9.2079 }),
      cars: [CAR],
    });
    await pressButton(user, 'I took it');

    await pressButton(user, /^Park Panda until/);

    await waitFor(() =>
      expect(listRequests('POST /stays')[0].body).toMatchObject({
        carId: 'car-1',
        lat: 45.4781,
        lng: 9.2079,
      }),
    );
  });

  test('opens the form instead when the car is parked elsewhere', async () => {
    const { user, navigations } = await renderDetail({
      space: createSpace({ lat: 45.4781, lng: 9.2079 }),
      cars: [CAR],
      stays: [createOpenStay()],
    });
    await pressButton(user, 'I took it');

    await pressButton(user, 'Park here');

    expect(navigations).toMatchObject([
      { name: 'ParkHere', params: { position: { lat: 45.4781, lng: 9.2079 } } },
    ]);
  });
});

describe('It’s already occupied', () => {
  test('is not offered before the space is free', async () => {
    await renderDetail({ space: createSpace({ minutes: 5 }) });

    await screen.findByRole('button', { name: 'I took it' });
    expect(screen.queryByRole('button', { name: 'It’s already occupied' })).toBeNull();
  });

  test('reports the space and thanks the driver', async () => {
    const reportedSpace = createSpace({ reportedOccupied: true });
    const { user } = await renderDetail({
      responses: { 'POST /spaces/space-1/report-occupied': reportedSpace },
    });

    await pressButton(user, 'It’s already occupied');

    expect(await screen.findByRole('heading', { name: 'Thanks for telling us' })).toBeOnTheScreen();
  });

  test('warns the next driver', async () => {
    await renderDetail({ space: createSpace({ reportedOccupied: true }) });

    expect(await screen.findByText('One driver found this space occupied.')).toBeOnTheScreen();
  });
});
