import { StyleSheet } from 'react-native';

import { radii, useTheme } from '../theme';
import Surface, { useFills } from './Surface';

/** One row's share of a group's fill, corners and dividers, for virtualized lists. */
export default function ListItem({ isFirst, isLast, children }) {
  const { colors } = useTheme();
  const fills = useFills();
  return (
    <Surface
      style={[
        { backgroundColor: fills.group, borderColor: colors.divider },
        isFirst ? styles.first : styles.divided,
        isLast && styles.last,
      ]}
    >
      {children}
    </Surface>
  );
}

const styles = StyleSheet.create({
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  divided: { borderTopWidth: StyleSheet.hairlineWidth },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
