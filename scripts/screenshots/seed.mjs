import { randomUUID } from 'node:crypto';

import { create } from 'axios';

export const START_POSITION = { lat: 45.477, lng: 9.2085 };
export const TEST_CARDS = { accepted: '4242424242424242', captureDeclined: '4000000000000341' };

const METERS_PER_DEGREE = 111_195;
const MINUTE_MS = 60_000;
const SCENARIO_START_HOUR_UTC = 12;

/** The position `east` and `north` metres from the preview's start. */
export function getOffsetPosition(east, north) {
  const { lat, lng } = START_POSITION;
  return {
    lat: lat + north / METERS_PER_DEGREE,
    lng: lng + east / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

/** Creates records through the API of the dev server at `apiPort`. */
export function createSeeder(apiPort) {
  const baseURL = `http://127.0.0.1:${apiPort}`;
  const createApi = (headers) => create({ baseURL, headers, proxy: false });
  const devApi = createApi();

  async function advanceClock(advanceSeconds) {
    return Date.parse((await devApi.post('/dev/clock', { advanceSeconds })).data.now);
  }

  /** Moves to the next day, so that the spaces of the previous scenario have lapsed. */
  async function startNextDay() {
    const now = await advanceClock(0);
    const startTime = new Date(now).setUTCHours(24 + SCENARIO_START_HOUR_UTC, 32, 0, 0);
    await advanceClock(Math.ceil((startTime - now) / 1000));
  }

  async function createDriver({ name = 'driver', inviteCode } = {}) {
    const email = `${name}.${randomUUID().slice(0, 4)}@example.com`;
    await devApi.post('/auth/request-code', { email });
    const { data: emails } = await devApi.get('/dev/emails', { params: { email } });
    const [code] = emails.items[0].text.match(/\b\d{6}\b/);
    const { data: session } = await devApi.post('/auth/verify', { email, code, inviteCode });
    const api = createApi({ Authorization: `Bearer ${session.token}` });
    const post = async (url, body) => (await api.post(url, body)).data;
    const postRecord = (url, fields) => post(url, { id: randomUUID(), ...fields });

    const addCar = (fields) =>
      postRecord('/cars', { nickname: 'Panda', plate: 'AB123CD', colour: 'red', ...fields });

    return {
      email,
      inviteCode: session.user.inviteCode,
      addCar,
      updateCar: (car, fields) => api.patch(`/cars/${car.id}`, fields),
      addCard: (number = TEST_CARDS.accepted) =>
        postRecord('/cards', { number, expiryMonth: 8, expiryYear: getExpiryYear(), cvc: '123' }),

      async park({ car, position = START_POSITION, minutesAgo = 17, minutesLeft = 43 } = {}) {
        const now = await advanceClock(0);
        return postRecord('/stays', {
          carId: (car ?? (await addCar())).id,
          ...position,
          startAt: new Date(now - minutesAgo * MINUTE_MS),
          plannedEndAt: new Date(now + minutesLeft * MINUTE_MS),
          shared: true,
        });
      },

      leave: async (stay) =>
        post(`/stays/${stay.id}/end`, { endedAt: new Date(await advanceClock(0)) }),
      deleteStay: (stay) => api.delete(`/stays/${stay.id}`),
      takeSpace: (stay) => post(`/spaces/${stay.spaceId}/take`, {}),

      async redeem(title) {
        const { items } = (await api.get('/coupons')).data;
        const { id, creditCost } = items.find((coupon) => coupon.title.startsWith(title));
        return postRecord('/redemptions', { couponId: id, creditCost });
      },

      async startPayment(stay, card) {
        const params = { lat: stay.lat, lng: stay.lng };
        const [zone] = (await api.get('/payment-zones', { params })).data.items;
        return postRecord(`/stays/${stay.id}/payment-sessions`, {
          zoneId: zone.id,
          cardId: card.id,
        });
      },
    };
  }

  /** Shares one space of each kind around the preview's start, and returns the nearest stay. */
  async function shareSpaces() {
    const sharer = await createDriver();
    const park = (east, north, minutesLeft) =>
      sharer.park({ position: getOffsetPosition(east, north), minutesAgo: 40, minutesLeft });
    await sharer.leave(await park(-190, 240, 20));
    await park(60, 300, 4);
    await park(180, 160, 18);
    await park(-110, 100, 26);
    await park(-200, -190, -3);
    return park(120, -70, 7);
  }

  /** Gives `driver` 13 credits: two invitations, and a shared space that is taken. */
  async function earnCredits(driver, car) {
    await createDriver({ inviteCode: driver.inviteCode });
    const friend = await createDriver({ inviteCode: driver.inviteCode });
    await advanceClock(5400);
    const stay = await driver.leave(await driver.park({ car, minutesAgo: 50 }));
    await advanceClock(240);
    await friend.takeSpace(stay);
  }

  return { baseURL, startNextDay, createDriver, shareSpaces, earnCredits };
}

function getExpiryYear() {
  return new Date().getFullYear() + 3;
}
