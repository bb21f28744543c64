import { useTranslation } from 'react-i18next';

import EmptyState from './EmptyState';

/** Replaces content that could not be loaded with the reason and a retry. */
export default function ErrorState({ title, message, onRetry, isOffline = false }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={isOffline ? 'cloud-offline-outline' : 'alert-circle-outline'}
      title={title ?? t(isOffline ? 'common.offline' : 'common.errorTitle')}
      message={message ?? t(isOffline ? 'common.offlineMessage' : 'common.errorMessage')}
      actionLabel={onRetry && t('common.retry')}
      onAction={onRetry}
    />
  );
}
