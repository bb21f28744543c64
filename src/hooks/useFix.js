import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useId, useState } from 'react';
import { useDevice } from '../context/DeviceContext';
import { useIsForeground } from './useConnectivity';
import { useLocationPermission } from './useLocationPermission';

const FIX_QUERY_KEY = ['fix'];
const MAX_FIX_AGE_MS = 60_000;
const MAX_ACCURACY_METERS = 50;

/** Sensors run only while the calling screen is visible. */
function useAreSensorsActive() {
  const { status } = useLocationPermission();
  const isForeground = useIsForeground();
  const isFocused = useIsFocused();
  return status === 'granted' && isForeground && isFocused;
}

function useFixQuery(options) {
  const { location } = useDevice();
  const { status } = useLocationPermission();
  const isGranted = status === 'granted';
  const { data, isPending } = useQuery({
    queryFn: () => location.getCurrentFix(),
    enabled: isGranted,
    ...options,
  });
  return {
    fix: (isGranted && data) || null,
    isLocating: status === undefined || (isGranted && isPending),
  };
}

// Age counts only after the background: a running watch is silent while the driver stands still.
function discardExpiredFix(queryClient) {
  const fix = queryClient.getQueryData(FIX_QUERY_KEY);
  if (fix && Date.now() - fix.timestamp > MAX_FIX_AGE_MS) {
    queryClient.resetQueries({ queryKey: FIX_QUERY_KEY });
  }
}

/** The driver's latest position, shared by every screen. */
export function useFix() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const isActive = useAreSensorsActive();

  useEffect(() => {
    if (isActive) {
      return location.watchFix((fix) => {
        // A request that times out later would replace this fix with null.
        queryClient.cancelQueries({ queryKey: FIX_QUERY_KEY });
        queryClient.setQueryData(FIX_QUERY_KEY, fix);
      });
    }
  }, [isActive, location, queryClient]);

  useEffect(
    () => focusManager.subscribe((isForeground) => isForeground && discardExpiredFix(queryClient)),
    [queryClient],
  );

  return useFixQuery({ queryKey: FIX_QUERY_KEY, staleTime: MAX_FIX_AGE_MS });
}

/** One fix, taken when the caller mounts, so that a pin does not follow the driver away. */
export function useFreshFix() {
  const { isPrecise } = useLocationPermission();
  const callerId = useId();
  const { fix, isLocating } = useFixQuery({
    queryKey: ['freshFix', callerId],
    staleTime: 'static',
    gcTime: 0,
  });
  const isReliable = fix !== null && isPrecise && fix.accuracyMeters <= MAX_ACCURACY_METERS;
  return { fix, isLocating, needsConfirmation: !isLocating && !isReliable };
}

/** Degrees clockwise from north, or null without a compass. */
export function useHeading() {
  const { location } = useDevice();
  const isActive = useAreSensorsActive();
  const [heading, setHeading] = useState(null);

  useEffect(() => {
    if (isActive) {
      return location.watchHeading((degrees) => setHeading(Math.round(degrees)));
    }
  }, [isActive, location]);

  return heading;
}
