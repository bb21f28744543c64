import { act } from '@testing-library/react-native';

import { useSocket } from '../../src/hooks/useSocket';
import { renderScreen } from '../support/renderScreen';

export const START_POSITION = { lat: 45.477, lng: 9.2085 };
export const CAR = { id: 'car-1', nickname: 'Panda', plate: 'AB123CD', colour: null };
export const CAR_PARK = { id: 1, name: 'Machiavelli', capacity: 300, ...getPositionAt(400) };

/** Returns the position `meters` north of the fake phone. */
export function getPositionAt(meters) {
  return { lat: START_POSITION.lat + meters / 111_195, lng: START_POSITION.lng };
}

export function getTimeIn(minutes) {
  return new Date(Date.now() + minutes * 60_000).toISOString();
}

export function createSpace({ meters = 240, minutes = -2, ...fields } = {}) {
  return {
    id: 'space-1',
    ...getPositionAt(meters),
    street: 'Via Lazzaretto',
    freeAt: getTimeIn(minutes),
    state: minutes > 0 ? 'upcoming' : 'free',
    departureConfirmed: minutes <= 0,
    enRouteCount: 0,
    reportedOccupied: false,
    ...fields,
  };
}

export function createOpenStay(fields) {
  return {
    id: 'stay-1',
    carId: CAR.id,
    ...getPositionAt(100),
    street: 'Viale Piave',
    city: 'Milano',
    address: 'Viale Piave, Milano',
    startAt: getTimeIn(-10),
    plannedEndAt: getTimeIn(20),
    endedAt: null,
    shared: true,
    state: 'active',
    spaceId: null,
    ...fields,
  };
}

/** Like `renderScreen`, with responses made from lists, and `receiveEvent` for socket events. */
export async function renderMapScreen(
  Screen,
  { spaces = [], carParks = [], zones = [], cars = [], stays = [], responses, ...options } = {},
) {
  const sockets = new Set();
  function ScreenWithSocket(props) {
    sockets.add(useSocket());
    return <Screen {...props} />;
  }

  const rendered = await renderScreen(ScreenWithSocket, {
    responses: {
      'GET /spaces': () => ({ items: spaces }),
      'GET /car-parks': { items: carParks },
      'GET /restricted-zones': { items: zones },
      'GET /cars': { items: cars },
      'GET /stays': ({ params }) => ({
        items: params.state === 'open' ? stays : [],
        nextCursor: null,
      }),
      ...responses,
    },
    ...options,
  });

  return {
    ...rendered,
    listRequests: (route) => rendered.requests.filter((request) => request.route === route),
    receiveEvent: (eventName, payload) =>
      act(async () =>
        sockets.forEach((socket) =>
          [...socket.listeners(eventName)].forEach((listener) => listener(payload)),
        ),
      ),
  };
}
