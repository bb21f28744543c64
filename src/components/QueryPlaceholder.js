import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../hooks/useConnectivity';
import EmptyState from './EmptyState';
import SkeletonList from './SkeletonList';

/** Replaces content that has no data yet: a SkeletonList, or the `error` with a retry. */
export default function QueryPlaceholder({ error, onRetry, offlineMessage, ...skeletonProps }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!error) {
    return <SkeletonList {...skeletonProps} />;
  }
  return (
    <EmptyState
      icon={isOnline ? 'alert-circle-outline' : 'cloud-offline-outline'}
      title={t(isOnline ? 'common.errorTitle' : 'common.offline')}
      message={isOnline ? error.message : (offlineMessage ?? t('common.offlineMessage'))}
      actionLabel={t('common.retry')}
      onAction={onRetry}
    />
  );
}
