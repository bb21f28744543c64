import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../context/DeviceContext';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useOfflineTiles } from '../../hooks/useOfflineTiles';
import { radii, spacing, useTheme } from '../../theme';
import Text from '../Text';

/**
 * The device's MapView, filling its parent, with the driver's position and the offline tiles.
 *
 * @param {import('../../context/DeviceContext').MapViewProps} props
 */
export default function CedoMap({
  initialCenter,
  padding,
  onCenterChange,
  onLayout,
  ...mapViewProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { MapView } = useDevice().map;
  const { status } = useLocationPermission();
  const [center, setCenter] = useState(initialCenter);
  const offlineTiles = useOfflineTiles(center);

  function handleCenterChange(nextCenter) {
    setCenter(nextCenter);
    onCenterChange?.(nextCenter);
  }

  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('map.label')}
        initialCenter={initialCenter}
        padding={padding}
        showsUserPosition={status === 'granted'}
        offlineTiles={offlineTiles}
        onCenterChange={handleCenterChange}
        style={styles.map}
        {...mapViewProps}
      />
      {offlineTiles && (
        <View
          style={[
            styles.attribution,
            { bottom: (padding?.bottom ?? 0) + 6, backgroundColor: colors.card },
          ]}
        >
          <Text variant="caption" size={10} maxFontSizeMultiplier={1.3}>
            {t('map.attribution')}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  attribution: {
    position: 'absolute',
    left: spacing.tabGutter,
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: radii.pill,
    opacity: 0.9,
    pointerEvents: 'none',
  },
});
