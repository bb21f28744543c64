import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useHeading } from '../../hooks/useFix';
import { radii, useTheme } from '../../theme';

export const COMPASS_SIZE = 64;

const ARROW_SIZE = 34;
const UPWARD_ARROW_PATH = 'M12 2.5 19.5 20 12 16.2 4.5 20Z';

/** Points at `bearing` from where the phone faces; without a compass, from the map's north. */
export default function CompassArrow({ bearing }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const degrees = Math.round(bearing - (useHeading() ?? 0) + 360) % 360;
  const clockHour = Math.round(degrees / 30) || 12;

  return (
    <View
      accessible
      role="img"
      aria-label={t('stays.navigate.compass', { hour: clockHour })}
      style={[
        styles.dial,
        { backgroundColor: colors.tint, transform: [{ rotate: `${degrees}deg` }] },
      ]}
    >
      <Svg width={ARROW_SIZE} height={ARROW_SIZE} viewBox="0 0 24 24">
        <Path
          d={UPWARD_ARROW_PATH}
          fill={colors.primary}
          stroke={colors.primary}
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: COMPASS_SIZE,
    height: COMPASS_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
