import Svg, { Circle, Path } from 'react-native-svg';

import { brandColors } from '../theme';
import logo from '../theme/logo.json';

export default function Logo({ size = 36 }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={logo.viewBox}>
      <Circle cx={50} cy={50} r={50} fill={brandColors.navy} />
      <Path
        d={logo.arcPath}
        fill="none"
        stroke={brandColors.white}
        strokeWidth={logo.arcWidth}
        strokeLinecap="round"
      />
      <Circle {...logo.dot} fill={brandColors.green} />
    </Svg>
  );
}
