import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakeDevice } from '../../dev/fakes/createFakeDevice';
import MapScreen from '../../src/screens/map/MapScreen';
import { createRefusal } from '../support/fakeApi';
import { CAR, createOpenStay, createSpace, getPositionAt, renderMapScreen } from './fixtures';

const FREE_MARKER = { name: 'Free now, Via Lazzaretto' };
const EMPTY_TITLE = 'No shared spaces nearby';

const renderMap = (options) => renderMapScreen(MapScreen, options);

test('adds a marker on space_updated', async () => {
  const { receiveEvent } = await renderMap();
  await screen.findByText(EMPTY_TITLE);

  await receiveEvent('space_updated', createSpace());

  expect(await screen.findByRole('button', FREE_MARKER)).toBeOnTheScreen();
});

test('removes a marker on space_removed', async () => {
  const { receiveEvent } = await renderMap({ spaces: [createSpace()] });
  await screen.findByRole('button', FREE_MARKER);

  await receiveEvent('space_removed', { id: 'space-1' });

  await waitFor(() => expect(screen.queryByRole('button', FREE_MARKER)).toBeNull());
});

test('applies an event to an older response that arrives after it', async () => {
  const response = Promise.withResolvers();
  const { receiveEvent, listRequests } = await renderMap({
    responses: { 'GET /spaces': () => response.promise },
  });
  await waitFor(() => expect(listRequests('GET /spaces')).not.toEqual([]));

  await receiveEvent('space_removed', { id: 'space-1' });
  await act(async () => response.resolve({ items: [createSpace()] }));

  expect(await screen.findByText(EMPTY_TITLE)).toBeOnTheScreen();
});

test('searches again when the driver moves', async () => {
  const { setDeviceState, listRequests } = await renderMap();
  await screen.findByText(EMPTY_TITLE);

  await setDeviceState({ position: getPositionAt(500) });

  await waitFor(() =>
    expect(listRequests('GET /spaces').at(-1).params).toEqual(getPositionAt(500)),
  );
});

test('refetches when the app returns to the foreground', async () => {
  const spaces = [];
  await renderMap({ responses: { 'GET /spaces': () => ({ items: [...spaces] }) } });
  await screen.findByText(EMPTY_TITLE);

  await act(async () => focusManager.setFocused(false));
  spaces.push(createSpace());
  await act(async () => focusManager.setFocused(true));

  expect(await screen.findByRole('button', FREE_MARKER)).toBeOnTheScreen();
});

test('loads the spaces on Retry after a server error', async () => {
  let response = createRefusal(500, 'internal_error', 'Something went wrong.');
  const { user } = await renderMap({ responses: { 'GET /spaces': () => response } });
  await screen.findByText('Spaces didn’t load');

  response = { items: [createSpace()] };
  await user.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('button', FREE_MARKER)).toBeOnTheScreen();
});

describe('with fake timers', () => {
  beforeEach(() => jest.useFakeTimers({ advanceTimers: true }));
  afterEach(() => jest.useRealTimers());

  async function countRequestsInOneMinute({ isForeground }) {
    const { listRequests } = await renderMap();
    await screen.findByText(EMPTY_TITLE);
    await act(async () => focusManager.setFocused(isForeground));
    await act(() => jest.advanceTimersByTimeAsync(1000));
    const initialCount = listRequests('GET /spaces').length;
    await act(() => jest.advanceTimersByTimeAsync(61_000));
    return listRequests('GET /spaces').length - initialCount;
  }

  test('refetches every 60 s', async () => {
    expect(await countRequestsInOneMinute({ isForeground: true })).toBe(1);
  });

  test('does not refetch in the background', async () => {
    expect(await countRequestsInOneMinute({ isForeground: false })).toBe(0);
  });
});

describe('render counts among 100 markers', () => {
  async function renderHundredMarkers() {
    const { map } = createFakeDevice();
    const renderedLabels = [];
    function Marker(props) {
      renderedLabels.push(props.accessibilityLabel);
      return <map.Marker {...props} />;
    }
    const spaces = Array.from({ length: 100 }, (_, index) =>
      createSpace({ id: `space-${index}`, street: `Via ${index}`, meters: index * 10 }),
    );
    const rendered = await renderMap({
      spaces,
      cars: [CAR],
      stays: [createOpenStay()],
      adapters: { map: { ...map, Marker } },
    });
    await screen.findByText('100 spaces within 10 minutes');
    await screen.findByText('Panda · Viale Piave');
    renderedLabels.length = 0;
    const listRenderedSpaces = () => renderedLabels.filter((label) => label.includes('Via '));
    return { ...rendered, spaces, listRenderedSpaces };
  }

  test('an update re-renders only that marker', async () => {
    const { receiveEvent, spaces, listRenderedSpaces } = await renderHundredMarkers();

    await receiveEvent('space_updated', { ...spaces[40], departureConfirmed: false });

    await screen.findByLabelText('Should be free, Via 40');
    expect(listRenderedSpaces()).toEqual(['Should be free, Via 40']);
  });

  test('a removal re-renders no marker', async () => {
    const { receiveEvent, listRenderedSpaces } = await renderHundredMarkers();

    await receiveEvent('space_removed', { id: 'space-0' });

    await screen.findByText('99 spaces within 10 minutes');
    expect(listRenderedSpaces()).toEqual([]);
  });

  test('a new fix re-renders no marker', async () => {
    const { setDeviceState, listRenderedSpaces } = await renderHundredMarkers();

    await setDeviceState({ position: getPositionAt(-30) });

    await screen.findByText('Nearest: Via 0 · 30 m');
    expect(listRenderedSpaces()).toEqual([]);
  });
});
