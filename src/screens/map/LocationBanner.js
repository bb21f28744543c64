import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { useLocationPermission } from '../../hooks/useLocationPermission';

/** Says why the map's centre is used instead of the driver's position. */
export default function LocationBanner() {
  const { t } = useTranslation();
  const { status, enableLocation } = useLocationPermission();
  const isGranted = status === 'granted';
  return (
    <Banner
      floating
      icon="locate-outline"
      message={t(isGranted ? 'map.location.noSignal' : 'map.location.off')}
      actionLabel={isGranted ? undefined : t('map.location.turnOn')}
      onAction={enableLocation}
    />
  );
}
