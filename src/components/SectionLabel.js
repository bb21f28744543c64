import { StyleSheet } from 'react-native';

import Text from './Text';

export default function SectionLabel({ style, children }) {
  return (
    <Text variant="label" role="heading" style={[styles.label, style]}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Within a layout's uniform gap, the label sits closer to what it names.
  label: { marginTop: 6, marginBottom: -4 },
});
