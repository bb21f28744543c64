import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getAccount, getAccountExport, updateAccount } from '../api/account';
import { useApi } from '../context/ApiContext';
import { useDevice } from '../context/DeviceContext';
import { useUserData } from '../context/UserDataContext';
import { PERSISTED_QUERY } from '../offline/queryClient';

export const ACCOUNT_QUERY_KEY = ['account'];

const ACCOUNT_STALE_TIME_MS = 60_000;
const EXPORT_FILE_NAME = 'cedo-data.json';

/** @returns {import('../api/account').User} The signed-in user; defined offline too. */
export function useAccount() {
  const api = useApi();
  const { initialUser } = useUserData();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: () => getAccount(api),
    initialData: initialUser,
    initialDataUpdatedAt: 0,
    staleTime: ACCOUNT_STALE_TIME_MS,
    ...PERSISTED_QUERY,
  }).data;
}

/** Shows the changes at once, and reverts them if the request fails. */
export function useUpdateAccount() {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => updateAccount(api, changes),
    async onMutate(changes) {
      await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
      const previousUser = queryClient.getQueryData(ACCOUNT_QUERY_KEY);
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, { ...previousUser, ...changes });
      return previousUser;
    },
    onSuccess: (user) => queryClient.setQueryData(ACCOUNT_QUERY_KEY, user),
    onError: (_error, _changes, previousUser) =>
      queryClient.setQueryData(ACCOUNT_QUERY_KEY, previousUser),
  });
}

/** Fetches the account's data and opens the share sheet with it. */
export function useExportAccount() {
  const api = useApi();
  const { sharing } = useDevice();
  return useMutation({
    mutationFn: async () => sharing.shareJsonFile(EXPORT_FILE_NAME, await getAccountExport(api)),
  });
}
