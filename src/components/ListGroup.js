import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, useTheme } from '../theme';
import Surface, { useFills } from './Surface';

/** A rounded group of rows with dividers between them. */
export default function ListGroup({ style, children, ...viewProps }) {
  const { colors } = useTheme();
  const fills = useFills();
  return (
    <Surface
      style={[styles.group, fills.groupShadow, { backgroundColor: fills.group }, style]}
      {...viewProps}
    >
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={[styles.divider, { backgroundColor: colors.divider }]} />}
          {row}
        </Fragment>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card },
  // The negative margin collapses the dividers around a child that renders nothing.
  divider: { height: StyleSheet.hairlineWidth, marginTop: -StyleSheet.hairlineWidth },
});
