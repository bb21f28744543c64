import { randomUUID } from 'node:crypto';

import { AxiosError, getAdapter } from 'axios';
import * as fc from 'fast-check';

import { createApiClient } from '../../src/api/client';
import { createServerClock } from '../../src/api/serverClock';
import { applyPendingMutations } from '../../src/offline/applyPendingMutations';
import { createMutationQueue } from '../../src/offline/mutationQueue';
import { PARKING_RECORD } from '../../src/offline/parkingRecord';
import { openStorage } from '../../src/offline/storage';
import { createAccount, getServer, START_POSITION } from '../support/server';

const SEED = 20270310;
const RUN_COUNT = 25;
const TEST_TIMEOUT_MS = 600_000;
const MINUTE_MS = 60_000;

// A step is listed several times to make it more likely.
const STEP_TYPES = [
  ...['createCar', 'createCar', 'updateCar', 'deleteCar'],
  ...[
    'createStay',
    'createStay',
    'createStay',
    'extendStay',
    'extendStay',
    'endStay',
    'deleteStay',
  ],
  ...['flush', 'flush', 'refresh', 'restart', 'restart'],
];

const stepsArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...STEP_TYPES), pick: fc.nat(99) }),
  { minLength: 10, maxLength: 30 },
);

/** What happens to each successive write request. Those past the end of the list succeed. */
const faultsArbitrary = fc.array(
  fc.constantFrom('none', 'lostRequest', 'lostReply', 'timedOutReply', 'killedBeforeReply'),
  { minLength: 10, maxLength: 40 },
);

/** A phone whose network follows `faults`, and which can be killed with a request in flight. */
async function createPhone({ token, user }, faults) {
  const sendRequest = getAdapter('http');
  const requestsInFlight = new Set();
  const phone = { faults: [...faults], refusals: [] };

  async function sendWithFault(config, storage) {
    const fault = config.method === 'get' ? 'none' : phone.faults.shift();
    if (fault === 'lostRequest' || storage.isClosed()) {
      throw new AxiosError('request lost', AxiosError.ERR_NETWORK, config);
    }
    const request = sendRequest(config);
    requestsInFlight.add(request);
    const response = await request;
    if (fault === 'killedBeforeReply') {
      await storage.close();
    }
    if (fault === 'lostReply') {
      throw new AxiosError('reply lost', AxiosError.ERR_NETWORK, config);
    }
    if (fault === 'timedOutReply') {
      throw new AxiosError('reply timed out', AxiosError.ECONNABORTED, config);
    }
    return response;
  }

  phone.restart = async () => {
    await phone.storage?.close();
    await Promise.allSettled(requestsInFlight);
    const storage = await openStorage(user.id);
    const api = createApiClient({
      apiUrl: getServer().url,
      clock: createServerClock(),
      isOnline: () => true,
      getToken: () => token,
      onUnauthorized: () => {},
    });
    api.defaults.adapter = (config) => sendWithFault(config, storage);
    phone.storage = storage;
    phone.queue = createMutationQueue({ api, storage });
    phone.queue.subscribeToRefusals((error) => phone.refusals.push(error.code));
  };

  phone.getView = () => {
    const { snapshot, mutations } = phone.storage.getValue(PARKING_RECORD);
    return applyPendingMutations(snapshot, mutations);
  };

  await phone.restart();
  return phone;
}

/**
 * Applies a step to `model`, which is what the driver intends and shares no code with the queue.
 * Returns the mutation, or null when the step has no record to act on.
 */
function applyStep(model, { type, pick }, time) {
  const timestamp = new Date(time).toISOString();
  const car = model.cars[pick % model.cars.length];
  const openStays = model.stays.filter(({ isOpen }) => isOpen);
  const stay = openStays[pick % openStays.length];
  const closeCarStays = () =>
    openStays.filter(({ carId }) => carId === car.id).forEach((open) => (open.isOpen = false));

  if (type === 'createCar' || (type === 'createStay' && !car)) {
    const newCar = { id: randomUUID(), nickname: `Car ${pick}`, plate: 'AB123CD', colour: null };
    model.cars.push({ id: newCar.id, nickname: newCar.nickname });
    return { type: 'createCar', carId: newCar.id, car: newCar };
  }
  if (!(type.endsWith('Car') || type === 'createStay' ? car : stay)) {
    return null;
  }
  switch (type) {
    case 'updateCar':
      car.nickname = `Renamed ${time}`;
      return { type, carId: car.id, changes: { nickname: car.nickname } };
    case 'deleteCar':
      closeCarStays();
      model.cars.splice(model.cars.indexOf(car), 1);
      return { type, carId: car.id, deletedAt: timestamp };
    case 'createStay': {
      closeCarStays();
      const ids = { id: randomUUID(), carId: car.id };
      const endTime = time + 120 * MINUTE_MS;
      model.stays.push({ ...ids, endTime, isOpen: true });
      const times = { startAt: timestamp, plannedEndAt: new Date(endTime).toISOString() };
      return { type, stayId: ids.id, stay: { ...ids, ...times, ...START_POSITION, shared: true } };
    }
    case 'extendStay':
      stay.endTime += 15 * MINUTE_MS;
      return { type, stayId: stay.id, plannedEndAt: new Date(stay.endTime).toISOString() };
    case 'endStay':
      stay.isOpen = false;
      return { type, stayId: stay.id, endedAt: timestamp };
    default:
      model.stays.splice(model.stays.indexOf(stay), 1);
      return { type, stayId: stay.id };
  }
}

function sortRecords({ cars, stays }) {
  const compareIds = (first, second) => first.id.localeCompare(second.id);
  return { cars: [...cars].sort(compareIds), stays: [...stays].sort(compareIds) };
}

function toModel({ cars, stays }) {
  return sortRecords({
    cars: cars.map(({ id, nickname }) => ({ id, nickname })),
    stays: stays.map(({ id, carId, plannedEndAt, endedAt }) => ({
      id,
      carId,
      endTime: Date.parse(plannedEndAt),
      isOpen: !endedAt,
    })),
  });
}

async function getServerRecords({ api }) {
  const [cars, stays] = await Promise.all([api.get('/cars'), api.get('/stays')]);
  return { cars: cars.data.items, stays: stays.data.items };
}

async function runScenario(steps, faults) {
  const account = await createAccount();
  const phone = await createPhone(account, faults);
  const model = { cars: [], stays: [] };
  const startTime = Date.now() - 60 * MINUTE_MS;

  for (const [index, step] of steps.entries()) {
    if (step.type === 'restart' || phone.storage.isClosed()) {
      await phone.restart();
    }
    if (step.type === 'flush') {
      await phone.queue.flush();
    } else if (step.type === 'refresh') {
      // It fails when the phone is killed meanwhile, which the next step handles.
      await Promise.allSettled([phone.queue.refreshSnapshot()]);
    } else if (step.type !== 'restart') {
      const mutation = applyStep(model, step, startTime + index * MINUTE_MS);
      await (mutation && phone.queue.enqueue(mutation));
    }
    expect(toModel(phone.getView())).toEqual(sortRecords(model));
  }

  phone.faults = [];
  await phone.restart();
  expect(await phone.queue.flush()).toBeNull();
  await phone.queue.refreshSnapshot();

  expect(phone.refusals).toEqual([]);
  expect(toModel(await getServerRecords(account))).toEqual(sortRecords(model));
  expect(toModel(phone.getView())).toEqual(sortRecords(model));
}

test(
  'the phone and the server agree after lost requests, lost replies and restarts',
  () =>
    fc.assert(fc.asyncProperty(stepsArbitrary, faultsArbitrary, runScenario), {
      seed: SEED,
      numRuns: RUN_COUNT,
    }),
  TEST_TIMEOUT_MS,
);
