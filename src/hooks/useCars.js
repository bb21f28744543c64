import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';

import { useServerClock } from '../context/ApiContext';
import { useUserData } from '../context/UserDataContext';
import { useParking } from './useParking';

export function useCars() {
  const { cars, isLoading, error, refetch } = useParking();
  return { cars, isLoading, error, refetch };
}

/** Each action resolves once it is stored on the phone; the queue sends it. */
export function useCarActions() {
  const { queue } = useUserData();
  const clock = useServerClock();

  return useMemo(
    () => ({
      /** Resolves to the new car's id. */
      async createCar({ nickname, plate, colour = null }) {
        const car = { id: randomUUID(), nickname, plate, colour };
        await queue.enqueue({ type: 'createCar', carId: car.id, car });
        return car.id;
      },

      updateCar: (carId, changes) => queue.enqueue({ type: 'updateCar', carId, changes }),

      deleteCar(carId) {
        const deletedAt = new Date(clock.getNow()).toISOString();
        return queue.enqueue({ type: 'deleteCar', carId, deletedAt });
      },
    }),
    [queue, clock],
  );
}
