/** @import { Mutation, Snapshot } from './parkingRecord' */

// Each reducer is idempotent, like its route: a fetched snapshot may already include a write whose
// response was lost.
const REDUCERS = {
  createCar: ({ cars }, { car }) => ({
    cars: cars.some(({ id }) => id === car.id) ? cars : [...cars, car],
  }),

  updateCar: ({ cars }, { carId, changes }) => ({
    cars: cars.map((car) => (car.id === carId ? { ...car, ...changes } : car)),
  }),

  deleteCar: ({ cars, stays }, { carId, deletedAt }) => ({
    cars: cars.filter(({ id }) => id !== carId),
    stays: updateOpenStays(stays, (stay) => stay.carId === carId, { endedAt: deletedAt }),
  }),

  createStay: ({ stays }, { stay }) => {
    if (stays.some(({ id }) => id === stay.id)) {
      return {};
    }
    const isSameCar = ({ carId }) => carId === stay.carId;
    const newerStay = stays.find(
      (other) => isSameCar(other) && !other.endedAt && isAfter(other.startAt, stay.startAt),
    );
    return {
      stays: newerStay
        ? [...stays, { ...stay, endedAt: newerStay.startAt }]
        : [...updateOpenStays(stays, isSameCar, { endedAt: stay.startAt }), stay],
    };
  },

  extendStay: ({ stays }, { stayId, plannedEndAt }) => ({
    stays: updateOpenStays(
      stays,
      (stay) => stay.id === stayId && isAfter(plannedEndAt, stay.plannedEndAt),
      { plannedEndAt },
    ),
  }),

  endStay: ({ stays }, { stayId, endedAt }) => ({
    stays: updateOpenStays(stays, ({ id }) => id === stayId, { endedAt }),
  }),

  deleteStay: ({ stays }, { stayId }) => ({ stays: stays.filter(({ id }) => id !== stayId) }),
};

/**
 * Returns the cars and stays as they will be once the server has accepted `mutations`.
 *
 * @param {Snapshot} snapshot
 * @param {Mutation[]} mutations In the order in which the driver made them.
 * @returns {Snapshot}
 */
export function applyPendingMutations(snapshot, mutations) {
  return mutations.reduce(
    (current, mutation) => ({ ...current, ...REDUCERS[mutation.type](current, mutation) }),
    snapshot,
  );
}

function updateOpenStays(stays, isMatch, changes) {
  return stays.map((stay) => (!stay.endedAt && isMatch(stay) ? { ...stay, ...changes } : stay));
}

function isAfter(timestamp, otherTimestamp) {
  return Date.parse(timestamp) > Date.parse(otherTimestamp);
}
