import { useQuery, useQueryClient } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useDevice } from '../context/DeviceContext';

const PERMISSION_QUERY_KEY = ['locationPermission'];

/** `status` is undefined until the system has answered. It is read again on each foreground. */
export function useLocationPermission() {
  const { location } = useDevice();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    staleTime: 0,
  });

  async function requestPermission() {
    const result = await location.requestPermission();
    // On Android the prompt backgrounds the app, which starts a read that may hold the old status.
    await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, result);
    return result;
  }

  return {
    status: permission?.status,
    isPrecise: permission?.isPrecise ?? false,
    requestPermission,
    enableLocation:
      permission?.status === 'undetermined' ? requestPermission : () => Linking.openSettings(),
  };
}
