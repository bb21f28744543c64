import { StyleSheet, View } from 'react-native';

import Logo from './Logo';
import Text from './Text';

/** The logo with the app's name: beside it, or large and below it when `stacked`. */
export default function Wordmark({ stacked = false }) {
  return (
    <View style={[styles.wordmark, !stacked && styles.inline]}>
      <Logo size={stacked ? 76 : 36} />
      <Text variant="heading" role="heading" size={stacked ? 46 : undefined}>
        Cedo
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { alignItems: 'center', gap: 4 },
  inline: { flexDirection: 'row', gap: 8 },
});
