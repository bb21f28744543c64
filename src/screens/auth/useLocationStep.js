import * as v from 'valibot';

import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useStoredValue } from '../../hooks/useStoredValue';

const COMPLETED_RECORD = {
  name: 'isLocationStepCompleted',
  schema: v.boolean(),
  defaultValue: false,
};

/** The step that explains the location permission is shown once, unless it is already answered. */
export function useLocationStep() {
  const { status } = useLocationPermission();
  const [isCompleted, setIsCompleted] = useStoredValue(COMPLETED_RECORD);
  return {
    isLoading: !isCompleted && status === undefined,
    isRequired: !isCompleted && status === 'undetermined',
    markCompleted: () => setIsCompleted(true),
  };
}
