import * as v from 'valibot';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const nullableStringSchema = v.nullish(v.string(), null);

const carSchema = v.object({
  id: v.string(),
  nickname: v.string(),
  plate: v.string(),
  colour: nullableStringSchema,
});

const staySchema = v.looseObject({
  id: v.string(),
  carId: v.string(),
  lat: v.nullable(v.number()),
  lng: v.nullable(v.number()),
  street: nullableStringSchema,
  city: nullableStringSchema,
  startAt: timestampSchema,
  plannedEndAt: timestampSchema,
  endedAt: nullableStringSchema,
  shared: v.boolean(),
  spaceId: nullableStringSchema,
  refusal: v.nullish(v.object({ message: v.string(), mutationType: v.string() }), null),
});

const carEntries = { carId: v.string() };
const stayEntries = { stayId: v.string() };

const mutationSchema = v.variant('type', [
  v.object({ type: v.literal('createCar'), ...carEntries, car: carSchema }),
  v.object({ type: v.literal('updateCar'), ...carEntries, changes: v.looseObject({}) }),
  v.object({ type: v.literal('deleteCar'), ...carEntries, deletedAt: timestampSchema }),
  v.object({ type: v.literal('createStay'), ...stayEntries, stay: staySchema }),
  v.object({ type: v.literal('extendStay'), ...stayEntries, plannedEndAt: timestampSchema }),
  v.object({ type: v.literal('endStay'), ...stayEntries, endedAt: timestampSchema }),
  v.object({ type: v.literal('deleteStay'), ...stayEntries }),
]);

const EMPTY_SNAPSHOT = { cars: [], stays: [], isFetched: false };

/**
 * The server's last known cars and stays, and the writes that it has not acknowledged. They share
 * one record so that a write moves from `mutations` into `snapshot` atomically: an app killed
 * between two separate writes would restart without the stay.
 *
 * @typedef {v.InferOutput<typeof mutationSchema>} Mutation
 * @typedef {v.InferOutput<typeof staySchema>} StoredStay
 * @typedef {{ cars: v.InferOutput<typeof carSchema>[], stays: StoredStay[] }} Snapshot
 */
export const PARKING_RECORD = {
  name: 'parking',
  schema: v.object({
    // The snapshot can be fetched again, so an invalid one must not discard the mutations.
    snapshot: v.fallback(
      v.object({ cars: v.array(carSchema), stays: v.array(staySchema), isFetched: v.boolean() }),
      EMPTY_SNAPSHOT,
    ),
    mutations: v.array(mutationSchema),
  }),
  defaultValue: { snapshot: EMPTY_SNAPSHOT, mutations: [] },
};
