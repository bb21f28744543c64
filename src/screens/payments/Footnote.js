import { StyleSheet, View } from 'react-native';

import { Icon, Text } from '../../components';

export default function Footnote({ icon, children }) {
  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={16} color="textSecondary" />
      <Text variant="caption" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', gap: 8, paddingHorizontal: 6, paddingTop: 4 },
  text: { flex: 1 },
});
