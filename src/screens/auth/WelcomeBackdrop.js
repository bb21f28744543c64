import { LinearGradient } from 'expo-linear-gradient';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme';
import { getSpaceMarkerImage } from '../../theme/markerImages';

const PALETTES = {
  light: {
    block: '#E4DEF1',
    road: '#FFFFFF',
    park: '#CFE8C9',
    water: '#C6DCF4',
    violet: '#8A6DCC',
  },
  dark: { block: '#2E2852', road: '#453E74', park: '#27443D', water: '#2A3C6B', violet: '#3A2487' },
};

const STREET_XS = [-150, -84, -30, 38, 92, 158, 214, 284, 338, 404, 470, 530];
const STREET_YS = [-130, -76, -18, 34, 96, 148, 208, 262, 330, 440, 500, 560];
const STREETS_PATH = [
  ...STREET_XS.map((x) => `M${x} -200V${x < 200 ? 330 : 640}`),
  ...STREET_YS.map((y) => `M${y > 330 ? 214 : -200} ${y}H600`),
].join('');
const AVENUES_PATH = 'M-200 330H600M214 -200V640M214 148L560 -90';

const MARKERS = [
  { space: { minutesLeft: 0, departureConfirmed: true }, position: { left: '14%', top: '34%' } },
  { space: { minutesLeft: 18 }, position: { left: '72%', top: '24%' } },
  { space: { minutesLeft: 4 }, position: { left: '66%', top: '54%' } },
];

/** A drawn street map with shared spaces, which fills its parent and fades into the card colour. */
export default function WelcomeBackdrop() {
  const { colors, isDark } = useTheme();
  const palette = PALETTES[isDark ? 'dark' : 'light'];
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 480" preserveAspectRatio="xMidYMax slice">
        <Rect width={390} height={480} fill={palette.block} />
        <G transform="rotate(28 195 240)">
          <Rect x={-200} y={330} width={414} height={320} fill={palette.park} />
          <Rect x={338} y={148} width={66} height={60} fill={palette.park} />
          <Path d="M84 392c14-26 50-24 66-8s10 44-16 48-62-14-50-40z" fill={palette.water} />
          <Path d={STREETS_PATH} stroke={palette.road} strokeWidth={6} />
          <Path d={AVENUES_PATH} fill="none" stroke={palette.road} strokeWidth={15} />
        </G>
      </Svg>
      <LinearGradient
        colors={[`${palette.violet}A6`, `${palette.violet}00`]}
        locations={[0, 0.62]}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[`${colors.card}00`, colors.card]}
        locations={[0.45, 0.94]}
        style={styles.fade}
      />
      {MARKERS.map(({ space, position }) => (
        <Image
          key={space.minutesLeft}
          source={getSpaceMarkerImage(space)}
          style={[styles.marker, position]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // Overlaps the edge, where rounding to pixels would leave a line of the map uncovered.
  fade: { position: 'absolute', top: 0, right: 0, bottom: -2, left: 0 },
  marker: { position: 'absolute', width: 44, height: 47 },
});
