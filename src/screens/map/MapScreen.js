import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CreditPill, FontScaleLimit, TabScreen, useTabScreenInsets } from '../../components';
import CedoMap from '../../components/map/CedoMap';
import { useAccount } from '../../hooks/useAccount';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import { useSpaceUpdates } from '../../hooks/useSpaces';
import { useOpenStays } from '../../hooks/useStays';
import { spacing } from '../../theme';
import { getStayPosition } from '../../utils/stays';
import ShopMarkers from '../store/ShopMarkers';
import { MapPaymentWarnings } from '../payments/PaymentWarnings';
import CarParkMarkers from './CarParkMarkers';
import LocationBanner from './LocationBanner';
import MapCard from './MapCard';
import MapControls from './MapControls';
import SpaceMarkers from './SpaceMarkers';
import StaleSpacesBanner from './StaleSpacesBanner';
import StayMarkers from './StayMarkers';
import UnknownPositionView from './UnknownPositionView';
import { useMapCamera } from './useMapCamera';

export default function MapScreen({ navigation }) {
  const { creditBalance } = useAccount();
  const { position, area, fix, isLocating } = useSearchPosition();
  const { stays } = useOpenStays();
  const insets = useTabScreenInsets();
  const [filter, setFilter] = useState('all');
  const [controlsHeight, setControlsHeight] = useState(0);
  const [cardHeight, setCardHeight] = useState(0);
  const padding = { top: insets.top + controlsHeight, bottom: insets.bottom + cardHeight };
  const { mapProps, isFollowing, followFix } = useMapCamera(position, fix, padding);
  useSpaceUpdates(position, area);

  const openSpace = useCallback(
    (spaceId) => navigation.navigate('SpaceDetail', { spaceId }),
    [navigation],
  );
  const initialCenter = position ?? stays.map(getStayPosition).find(Boolean);

  return (
    <TabScreen
      scroll={false}
      action={<CreditPill amount={creditBalance} onPress={() => navigation.navigate('Wallet')} />}
    >
      {initialCenter ? (
        <>
          <CedoMap initialCenter={initialCenter} padding={padding} {...mapProps}>
            {filter !== 'deals' && <CarParkMarkers area={area} />}
            {filter !== 'deals' && (
              <SpaceMarkers
                position={position}
                hiddenSpaceIds={stays.map(({ spaceId }) => spaceId)}
                onPress={openSpace}
              />
            )}
            {filter !== 'spaces' && <ShopMarkers area={area} />}
            <StayMarkers stays={stays} />
          </CedoMap>
          <View
            onLayout={({ nativeEvent }) => setControlsHeight(nativeEvent.layout.height)}
            style={[styles.overlay, { top: insets.top }]}
          >
            <FontScaleLimit>
              <MapControls
                filter={filter}
                onFilterChange={setFilter}
                hasPosition={fix !== null || isLocating}
                isFollowing={isFollowing}
                onRecenter={followFix}
              />
              <MapPaymentWarnings />
              <StaleSpacesBanner position={position} floating />
              {!fix && !isLocating && <LocationBanner />}
            </FontScaleLimit>
          </View>
        </>
      ) : (
        <UnknownPositionView isLocating={isLocating} padding={padding} />
      )}
      <View
        onLayout={({ nativeEvent }) => setCardHeight(nativeEvent.layout.height)}
        style={[styles.overlay, { bottom: insets.bottom }]}
      >
        <FontScaleLimit>
          <MapCard position={position} area={area} stays={stays} />
        </FontScaleLimit>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    left: spacing.tabGutter,
    right: spacing.tabGutter,
    gap: 8,
    pointerEvents: 'box-none',
  },
});
