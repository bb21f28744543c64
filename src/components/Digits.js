import { StyleSheet } from 'react-native';

import Text from './Text';

/** A large figure whose digits have one width, so a ticking value does not shift. */
export default function Digits({ size = 56, style, ...textProps }) {
  return (
    <Text
      variant="figure"
      size={size}
      numberOfLines={1}
      style={[styles.digits, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  digits: { fontVariant: ['tabular-nums'] },
});
