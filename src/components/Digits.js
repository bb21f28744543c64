import { StyleSheet, View } from 'react-native';

import Text from './Text';

// The advance width of the widest digit, 4.
const DIGIT_WIDTH_EM = 0.545;
// The other digits are narrower, so adjacent cells overlap without their glyphs touching.
const CELL_MARGIN_EM = -0.012;

/**
 * A large figure that does not shift as it ticks. The display font has no tabular figures, so each
 * digit is centred in a cell of one width.
 */
export default function Digits({ size = 56, color, style, children, ...viewProps }) {
  const text = String(children);
  const cellStyle = { width: size * DIGIT_WIDTH_EM, marginHorizontal: size * CELL_MARGIN_EM };
  return (
    <View accessible aria-label={text} style={[styles.row, style]} {...viewProps}>
      {[...text].map((character, index) => (
        <Text
          key={index}
          variant="figure"
          size={size}
          color={color}
          align="center"
          allowFontScaling={false}
          style={/\d/.test(character) && cellStyle}
        >
          {character}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
