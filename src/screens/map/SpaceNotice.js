import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useIsOnline } from '../../hooks/useConnectivity';

/** Says when `space` may be out of date or occupied, and when the driver counts as en route. */
export default function SpaceNotice({ space, isStale, onRefresh, stopEnRoute }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <Banner tone="offline" message={t('spaces.detail.stale')} />;
  }
  if (isStale) {
    return (
      <Banner
        tone="warning"
        message={t('spaces.detail.notUpdated')}
        actionLabel={t('common.retry')}
        onAction={onRefresh}
      />
    );
  }
  return (
    <>
      {space.reportedOccupied && <Banner tone="warning" message={t('spaces.detail.reported')} />}
      {space.isEnRoute && (
        <Banner
          icon="navigate-outline"
          message={stopEnRoute.error?.message ?? t('spaces.detail.enRoute')}
          actionLabel={t('spaces.detail.stopEnRoute')}
          onAction={() => stopEnRoute.mutate()}
        />
      )}
    </>
  );
}
