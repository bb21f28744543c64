import { applyPendingMutations } from './applyPendingMutations';

/** @import { Mutation, Snapshot } from './parkingRecord' */

/**
 * Replaces the snapshot with fetched records, keeping the open stays whose write was refused.
 *
 * @param {Snapshot} snapshot
 * @returns {Snapshot}
 */
export function mergeFetchedRecords(snapshot, { cars, openStays, endedStays }) {
  const storedStays = new Map(snapshot.stays.map((stay) => [stay.id, stay]));
  const stays = new Map();
  // A stay that ended between the two requests is in both lists; the ended record wins.
  for (const stay of [...openStays, ...endedStays]) {
    stays.set(stay.id, mergeStay(storedStays.get(stay.id), stay));
  }
  for (const stay of snapshot.stays) {
    if (stay.refusal && !stay.endedAt && !stays.get(stay.id)?.endedAt) {
      stays.set(stay.id, stay);
    }
  }
  return { cars, stays: [...stays.values()], isFetched: true };
}

/**
 * @param {Snapshot} snapshot
 * @param {Mutation} mutation
 * @param {object} [record] The car or stay in the response, if it has one.
 * @returns {Snapshot}
 */
export function applyAcceptedMutation(snapshot, mutation, record) {
  const next = applyPendingMutations(snapshot, [mutation]);
  return {
    ...next,
    cars: next.cars.map((car) => (car.id === record?.id ? record : car)),
    stays: next.stays.map((stay) => (stay.id === record?.id ? mergeStay(stay, record) : stay)),
  };
}

/**
 * A refused write to a car is discarded. One to a stay still applies on the phone, so that the
 * driver keeps the pin and the reminder.
 *
 * @param {Snapshot} snapshot
 * @param {Mutation} mutation
 * @param {string} message The server's reason.
 * @returns {Snapshot}
 */
export function applyRefusedMutation(snapshot, mutation, message) {
  if (!mutation.stayId) {
    return snapshot;
  }
  const next = applyPendingMutations(snapshot, [mutation]);
  const refusal = { message, mutationType: mutation.type };
  return {
    ...next,
    stays: next.stays.map((stay) => (stay.id === mutation.stayId ? { ...stay, refusal } : stay)),
  };
}

/**
 * Whether `mutation` changes a refused stay, and so is not sent. Ending or deleting a stay that the
 * server does hold is still sent, or its shared space would stay wrong.
 *
 * @param {Snapshot} snapshot
 * @param {Mutation} mutation
 */
export function isLocalMutation(snapshot, mutation) {
  const refusal = snapshot.stays.find(({ id }) => id === mutation.stayId)?.refusal;
  return (
    Boolean(refusal) && (refusal.mutationType === 'createStay' || mutation.type === 'extendStay')
  );
}

// The server erases a position after 30 days; the phone keeps it while the car is still there.
function mergeStay(storedStay, serverStay) {
  const stay = { ...serverStay, refusal: null };
  if (storedStay && stay.lat === null && !stay.endedAt) {
    const { lat, lng, street, city } = storedStay;
    return { ...stay, lat, lng, street, city };
  }
  return stay;
}
