import { useTranslation } from 'react-i18next';

import { LicensePlate, ListRow } from '../../components';
import { useFix } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { formatDistance, getDistanceMeters, getWalkingMinutes } from '../../utils/distance';
import {
  ARRIVAL_DISTANCE_METERS,
  formatTimePhrase,
  getCarLabel,
  getStayLabel,
  getStayPosition,
  SPACE_VISIBILITY_LEAD_MS,
} from '../../utils/stays';
import { MINUTE_MS } from '../../utils/time';

export function LocationRow({ stay, onPress }) {
  const { t } = useTranslation();
  const { fix } = useFix();
  const now = useNow(MINUTE_MS);
  const position = getStayPosition(stay);

  function getSubtitle() {
    if (!fix || !position) {
      return stay.city;
    }
    const distanceMeters = getDistanceMeters(fix, position);
    if (distanceMeters <= ARRIVAL_DISTANCE_METERS) {
      return t('stays.navigate.arrived');
    }
    const distance = formatDistance(distanceMeters);
    const departureTime =
      Date.parse(stay.plannedEndAt) - getWalkingMinutes(distanceMeters) * MINUTE_MS;
    return departureTime > now
      ? t('stays.active.walkBy', { distance, by: formatTimePhrase('by', departureTime, now) })
      : t('stays.active.walkNow', { distance });
  }

  return (
    <ListRow
      icon="location-outline"
      title={getStayLabel(stay, t)}
      subtitle={getSubtitle()}
      onPress={position && onPress}
    />
  );
}

export function CarRow({ stay }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  return (
    <ListRow
      icon="car-outline"
      title={getCarLabel(stay, t)}
      subtitle={t('stays.active.parked', {
        at: formatTimePhrase('at', Date.parse(stay.startAt), now),
      })}
      badge={stay.car && <LicensePlate plate={stay.car.plate} />}
    />
  );
}

export function SharingRow({ stay }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);

  if (!stay.shared || stay.refusal?.mutationType === 'createStay') {
    return (
      <ListRow
        icon="eye-off-outline"
        title={t('stays.sharing.off')}
        subtitle={t('stays.sharing.offHint')}
      />
    );
  }

  function getSubtitle() {
    if (!stay.spaceId && stay.isPending) {
      return t('stays.sharing.pending');
    }
    const endTime = Date.parse(stay.plannedEndAt);
    const visibleTime = endTime - SPACE_VISIBILITY_LEAD_MS;
    if (visibleTime > now) {
      return t('stays.sharing.visibleFrom', { from: formatTimePhrase('from', visibleTime, now) });
    }
    return endTime > now ? t('stays.sharing.visible') : t('stays.sharing.expired');
  }

  return <ListRow icon="people-outline" title={t('stays.sharing.on')} subtitle={getSubtitle()} />;
}
