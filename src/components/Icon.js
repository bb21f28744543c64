import Ionicons from '@expo/vector-icons/Ionicons';

import { useTheme } from '../theme';

/** A decorative Ionicons glyph. `color` is a theme token name or a literal colour. */
export default function Icon({ name, size = 20, color = 'primary', style }) {
  const { getColor } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={getColor(color)} style={style} />;
}
