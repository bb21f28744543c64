import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useServerClock } from '../../context/ApiContext';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useSpacesQuery } from '../../hooks/useSpaces';
import { formatDayTime } from '../../utils/time';

/** Gives the age of the cached spaces while the phone is offline or the server does not answer. */
export default function StaleSpacesBanner({ position, floating }) {
  const { t } = useTranslation();
  const clock = useServerClock();
  const isOnline = useIsOnline();
  const { data, dataUpdatedAt, isError, refetch } = useSpacesQuery(position);
  if (isOnline && !isError) {
    return null;
  }

  const reason = t(isOnline ? 'spaces.stale.unreachable' : 'spaces.stale.offline');
  const time = data && formatDayTime(dataUpdatedAt, clock.getNow());
  return (
    <Banner
      tone="offline"
      floating={floating}
      message={time ? t('spaces.stale.asOf', { reason, time }) : reason}
      actionLabel={position ? t('common.retry') : undefined}
      onAction={() => refetch()}
    />
  );
}
