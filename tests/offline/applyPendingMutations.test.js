import { applyPendingMutations } from '../../src/offline/applyPendingMutations';
import { buildStay, getTimestamp, GOLF, PANDA } from '../stays/records';

const SNAPSHOT = { cars: [PANDA, GOLF], stays: [buildStay()] };

function getEndTimes(mutations) {
  const { stays } = applyPendingMutations(SNAPSHOT, mutations);
  return Object.fromEntries(stays.map(({ id, endedAt }) => [id, endedAt]));
}

function buildCreation(fields) {
  return { type: 'createStay', stayId: 'new', stay: buildStay({ id: 'new', ...fields }) };
}

function buildExtension(clockTime) {
  return { type: 'extendStay', stayId: 'stay', plannedEndAt: getTimestamp(clockTime) };
}

test('parking a car again ends its open stay', () => {
  expect(getEndTimes([buildCreation({ startAt: getTimestamp('14:20') })])).toEqual({
    stay: getTimestamp('14:20'),
    new: null,
  });
});

test('parking another car leaves the stay open', () => {
  expect(getEndTimes([buildCreation({ carId: 'golf' })])).toEqual({ stay: null, new: null });
});

test('a stay older than the open stay of its car is ended', () => {
  expect(getEndTimes([buildCreation({ startAt: getTimestamp('13:00') })])).toEqual({
    stay: null,
    new: getTimestamp('14:00'),
  });
});

test('deleting a car ends its stay', () => {
  const deletion = { type: 'deleteCar', carId: 'panda', deletedAt: getTimestamp('14:10') };

  expect(getEndTimes([deletion])).toEqual({ stay: getTimestamp('14:10') });
});

test('of two extensions the later end wins', () => {
  const { stays } = applyPendingMutations(SNAPSHOT, [
    buildExtension('17:00'),
    buildExtension('16:00'),
  ]);

  expect(stays[0].plannedEndAt).toBe(getTimestamp('17:00'));
});

test('a write to an ended stay changes nothing', () => {
  const snapshot = { cars: [], stays: [buildStay({ endedAt: getTimestamp('14:30') })] };

  expect(applyPendingMutations(snapshot, [buildExtension('17:00')])).toEqual(snapshot);
});

test('a creation that the snapshot already includes adds nothing', () => {
  const mutations = [
    { type: 'createCar', carId: 'panda', car: PANDA },
    { type: 'createStay', stayId: 'stay', stay: buildStay() },
  ];

  expect(applyPendingMutations(SNAPSHOT, mutations)).toEqual(SNAPSHOT);
});
