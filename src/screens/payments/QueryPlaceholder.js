import { ErrorState, SkeletonList } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';

/** Stands in for content whose query has no data yet. */
export default function QueryPlaceholder({ error, onRetry, offlineMessage, rowCount = 4 }) {
  const isOnline = useIsOnline();
  if (!error) {
    return <SkeletonList rowCount={rowCount} />;
  }
  return (
    <ErrorState
      isOffline={!isOnline}
      message={isOnline ? error.message : offlineMessage}
      onRetry={onRetry}
    />
  );
}
