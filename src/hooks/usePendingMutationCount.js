import { PARKING_RECORD } from '../offline/parkingRecord';
import { useStoredValue } from './useStoredValue';

/** The number of changes that exist only on this phone: queued writes and refused open stays. */
export function usePendingMutationCount() {
  const [{ snapshot, mutations }] = useStoredValue(PARKING_RECORD);
  const refusedStays = snapshot.stays.filter(({ refusal, endedAt }) => refusal && !endedAt);
  return mutations.length + refusedStays.length;
}
