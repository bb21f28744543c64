import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, MapPanelScreen, StackScreen, Text } from '../../components';
import CedoMap from '../../components/map/CedoMap';
import PinCrosshair from '../../components/map/PinCrosshair';
import { useAddress } from '../../hooks/useGeodata';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useLastMapCenter } from '../../hooks/useSearchPosition';
import { PANEL_MAP_PADDING, STAY_MAP_ZOOM } from './stayMap';

/** The manual pin: a fixed crosshair over a map that moves. Its centre is what is saved. */
export default function PinPlacement({ pin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [lastMapCenter] = useLastMapCenter();
  const initialCenter = pin.position ?? pin.fix ?? lastMapCenter;

  if (!initialCenter) {
    return (
      <StackScreen title={t('stays.pin.title')}>
        <EmptyState
          icon="map-outline"
          title={t('stays.pin.noCityTitle')}
          message={t('stays.pin.noCityMessage')}
          actionLabel={t('stays.pin.chooseCity')}
          onAction={() => navigation.navigate('CityChoice')}
        />
      </StackScreen>
    );
  }
  return <PinMap pin={pin} initialCenter={initialCenter} />;
}

function PinMap({ pin, initialCenter }) {
  const { t } = useTranslation();
  const [center, setCenter] = useState(initialCenter);
  // `center` is reported when the map comes to rest, so it is out of date until then.
  const [isMoving, setIsMoving] = useState(false);
  const { street } = useAddress(center);
  const { status, enableLocation } = useLocationPermission();

  function handleCenterChange(nextCenter) {
    setCenter(nextCenter);
    setIsMoving(false);
  }

  function getInstruction() {
    if (pin.isAdjusting) {
      return t('stays.pin.instruction');
    }
    if (status !== 'granted') {
      return t('stays.pin.locationOff');
    }
    return pin.fix ? t('stays.pin.inaccurate') : t('stays.pin.noFix');
  }

  return (
    <MapPanelScreen
      map={
        <>
          <CedoMap
            initialCenter={initialCenter}
            initialZoom={STAY_MAP_ZOOM}
            padding={PANEL_MAP_PADDING}
            onPanStart={() => setIsMoving(true)}
            onCenterChange={handleCenterChange}
          />
          <PinCrosshair padding={PANEL_MAP_PADDING} />
        </>
      }
      footer={
        <>
          <Button
            title={t('stays.pin.confirm')}
            icon="checkmark"
            disabled={isMoving}
            onPress={() => pin.placePin(center)}
          />
          {status !== 'granted' && (
            <Button title={t('stays.enableLocation')} variant="text" onPress={enableLocation} />
          )}
        </>
      }
    >
      {/* A second line would resize the map under the pin as the street changes. */}
      <Text variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {street ?? t('stays.pin.title')}
      </Text>
      <Text color="textSecondary">{getInstruction()}</Text>
    </MapPanelScreen>
  );
}
