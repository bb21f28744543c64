import { useState } from 'react';

/** Returns the props of a RefreshControl. A refetch that the driver did not ask for shows no spinner. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
