import { ApiError } from '../api/ApiError';
import { createCar, deleteCar, getCars, updateCar } from '../api/cars';
import {
  createStay,
  deleteStay,
  endStay,
  extendStay,
  getEndedStays,
  getOpenStays,
} from '../api/stays';
import { PARKING_RECORD } from './parkingRecord';
import {
  applyAcceptedMutation,
  applyRefusedMutation,
  isLocalMutation,
  mergeFetchedRecords,
} from './snapshot';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;

const SENDERS = {
  createCar: (api, { car }) => createCar(api, car),
  updateCar: (api, { carId, changes }) => updateCar(api, carId, changes),
  deleteCar: (api, { carId }) => deleteCar(api, carId),
  createStay: (api, { stay: { id, carId, lat, lng, startAt, plannedEndAt, shared } }) =>
    createStay(api, { id, carId, lat, lng, startAt, plannedEndAt, shared }),
  extendStay: (api, { stayId, plannedEndAt }) => extendStay(api, stayId, plannedEndAt),
  endStay: (api, { stayId, endedAt }) => endStay(api, stayId, endedAt),
  deleteStay: (api, { stayId }) => deleteStay(api, stayId),
};

/**
 * Stores each write to a car or a stay, then sends the writes in order, one at a time. The queue
 * stops when `storage` is closed.
 *
 * @typedef {ReturnType<typeof createMutationQueue>} MutationQueue
 * @param {{ api: import('../api/client').ApiClient, storage: import('./storage').Storage }} options
 */
export function createMutationQueue({ api, storage }) {
  const refusalListeners = new Set();
  let runningDrain = null;
  let isRetryEnabled = false;
  let retryTimer;
  let failureCount = 0;
  let settledCount = 0;

  const getState = () => storage.getValue(PARKING_RECORD);
  const hasWork = () => !storage.isClosed() && getState().mutations.length > 0;

  function settleFirstMutation(getNextSnapshot) {
    return storage.updateValue(PARKING_RECORD, ({ snapshot, mutations }) => {
      settledCount += 1;
      return { snapshot: getNextSnapshot(snapshot), mutations: mutations.slice(1) };
    });
  }

  async function sendFirstMutation() {
    const [mutation] = getState().mutations;
    try {
      const record = isLocalMutation(getState().snapshot, mutation)
        ? undefined
        : await SENDERS[mutation.type](api, mutation);
      await settleFirstMutation((snapshot) => applyAcceptedMutation(snapshot, mutation, record));
    } catch (error) {
      if (!error.isRefusal) {
        throw error;
      }
      await settleFirstMutation((snapshot) =>
        applyRefusedMutation(snapshot, mutation, error.message),
      );
      refusalListeners.forEach((listener) => listener(error));
    }
  }

  async function drainMutations() {
    clearTimeout(retryTimer);
    try {
      while (hasWork()) {
        await sendFirstMutation();
        failureCount = 0;
      }
      return null;
    } catch (error) {
      scheduleRetry(error);
      return error;
    } finally {
      runningDrain = null;
    }
  }

  function scheduleRetry(error) {
    if (isRetryEnabled) {
      const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
      const retryAfterMs = (error.retryAfterSeconds ?? 0) * 1000;
      retryTimer = setTimeout(flush, Math.max(backoffMs, retryAfterMs));
      failureCount += 1;
    }
  }

  /** Sends the stored mutations now. Resolves to the error that interrupted it, or to null. */
  async function flush() {
    if (hasWork()) {
      runningDrain ??= drainMutations();
    }
    return runningDrain;
  }

  return {
    flush,

    /**
     * Resolves once `mutation` is stored, without waiting for the network.
     *
     * @param {import('./parkingRecord').Mutation} mutation
     */
    async enqueue(mutation) {
      await storage.updateValue(PARKING_RECORD, (state) => ({
        ...state,
        mutations: [...state.mutations, mutation],
      }));
      flush();
    },

    /** Starts sending, and retries failures with backoff until `pause` is called. */
    resume() {
      isRetryEnabled = true;
      failureCount = 0;
      flush();
    },

    /** Cancels the retry timer. A drain that is making progress continues. */
    pause() {
      isRetryEnabled = false;
      clearTimeout(retryTimer);
    },

    /** Replaces the snapshot with the server's records. */
    async refreshSnapshot({ signal } = {}) {
      let isStale;
      do {
        const settledCountAtStart = settledCount;
        const [cars, openStays, { items: endedStays }] = await Promise.all([
          getCars(api, { signal }),
          getOpenStays(api, { signal }),
          getEndedStays(api, { signal }),
        ]);
        isStale = false;
        await storage.updateValue(PARKING_RECORD, (state) => {
          // The lists may predate a write that was acknowledged while they were in flight.
          isStale = settledCount !== settledCountAtStart;
          const snapshot = mergeFetchedRecords(state.snapshot, { cars, openStays, endedStays });
          return isStale ? state : { ...state, snapshot };
        });
      } while (isStale);
    },

    /** Resolves once the server holds every write to the stay; rejects with the reason if not. */
    async waitForStaySync(stayId) {
      const isPending = () => getState().mutations.some((mutation) => mutation.stayId === stayId);
      const error = isPending() ? await flush() : null;
      if (error && isPending()) {
        throw error;
      }
      const refusal = getState().snapshot.stays.find(({ id }) => id === stayId)?.refusal;
      if (refusal) {
        throw new ApiError({ code: 'stay_not_synced', message: refusal.message });
      }
    },

    /** Calls `listener` with the ApiError of each refused write. Returns an unsubscribe function. */
    subscribeToRefusals(listener) {
      refusalListeners.add(listener);
      return () => refusalListeners.delete(listener);
    },
  };
}
