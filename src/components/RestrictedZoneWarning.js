import { useTranslation } from 'react-i18next';

import { useRestrictedZones } from '../hooks/useGeodata';
import Banner from './Banner';

/** Names the restricted zones that contain `position`; renders nothing when there are none. */
export default function RestrictedZoneWarning({ position, style }) {
  const { t } = useTranslation();
  const zoneNames = [...new Set(useRestrictedZones(position).map(({ name }) => name))];
  if (zoneNames.length === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="videocam-outline"
      title={t('map.restrictedZone.title', { names: zoneNames.join(', ') })}
      message={t('map.restrictedZone.message')}
      style={style}
    />
  );
}
