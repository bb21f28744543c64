import { setClock } from '../../dev/fakes/clock';

export const PANDA = { id: 'panda', nickname: 'Panda', plate: 'AB123CD', colour: null };
export const GOLF = { id: 'golf', nickname: 'Golf', plate: 'EF456GH', colour: null };

/** The epoch milliseconds of an Italian time of day on the day of the tests. */
export function getTime(clockTime) {
  return new Date(`2027-03-10T${clockTime}`).getTime();
}

export function getTimestamp(clockTime) {
  return new Date(getTime(clockTime)).toISOString();
}

export function setTimeOfDay(clockTime) {
  setClock(getTime(clockTime));
}

/** The Panda, parked from 14:00 to 15:00 at the fake phone's position. */
export function buildStay(fields) {
  return {
    id: 'stay',
    carId: 'panda',
    lat: 45.477,
    lng: 9.2085,
    street: 'Via Omboni',
    city: 'Milano',
    startAt: getTimestamp('14:00'),
    plannedEndAt: getTimestamp('15:00'),
    endedAt: null,
    shared: true,
    spaceId: 'space',
    ...fields,
  };
}

/** The fake API's answers for an account with these records. */
export function buildResponses({ cars = [PANDA], stays = [] } = {}) {
  return {
    'GET /cars': { items: cars },
    'GET /stays': ({ params }) => ({
      items: stays.filter(({ endedAt }) => Boolean(endedAt) === (params.state === 'ended')),
      nextCursor: null,
    }),
  };
}

export function getRequestBodies(requests, route) {
  return requests.filter((request) => request.route === route).map(({ body }) => body);
}
