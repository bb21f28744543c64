import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import CarMarker from '../../components/map/CarMarker';
import CedoMap from '../../components/map/CedoMap';
import { useTheme } from '../../theme';
import { PANEL_MAP_PADDING, STAY_MAP_ZOOM } from './stayMap';

/** A still map of where the stay will be saved, or a placeholder while `position` is unknown. */
export default function PinPreview({ position }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  if (!position) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.tint }]}>
        <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      </View>
    );
  }
  return (
    <CedoMap
      initialCenter={position}
      initialZoom={STAY_MAP_ZOOM}
      padding={PANEL_MAP_PADDING}
      interactive={false}
    >
      <CarMarker position={position} accessibilityLabel={t('stays.unknownCar')} />
    </CedoMap>
  );
}

const styles = StyleSheet.create({
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
