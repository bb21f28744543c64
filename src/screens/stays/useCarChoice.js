import { valibotResolver } from '@hookform/resolvers/valibot';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useCarActions } from '../../hooks/useCars';
import { useParking } from '../../hooks/useParking';
import { carSchema, EMPTY_CAR } from '../../utils/cars';
import { getDefaultCar } from '../../utils/stays';

/** The car of a new stay: one of the driver's, or a first car typed into the form. */
export function useCarChoice() {
  const { cars, stays, isLoading } = useParking();
  const { createCar } = useCarActions();
  const [chosenCarId, chooseCar] = useState(null);
  const form = useForm({ resolver: valibotResolver(carSchema), defaultValues: EMPTY_CAR });
  const car = cars.find(({ id }) => id === chosenCarId) ?? getDefaultCar(cars, stays);

  return {
    cars,
    car,
    isLoading,
    control: form.control,
    hasUnsavedCar: form.formState.isDirty && !car,
    openStay: stays.find(({ carId, endedAt }) => carId === car?.id && !endedAt),
    chooseCar,

    /** Resolves to the car's id, adding a first car if needed; to null if its fields are invalid. */
    async resolveCarId() {
      let carId = car?.id ?? null;
      if (!carId) {
        await form.handleSubmit(async (values) => {
          carId = await createCar(values);
        })();
      }
      // Without this, the default would move to another car as soon as this one is parked.
      chooseCar(carId);
      return carId;
    },
  };
}
