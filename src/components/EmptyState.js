import { StyleSheet, View } from 'react-native';

import { useWindowLayout } from '../hooks/useWindowLayout';
import Button from './Button';
import HeroIcon from './HeroIcon';
import Text from './Text';

export default function EmptyState({ icon, tone, title, message, actionLabel, onAction, style }) {
  const { isShort } = useWindowLayout();

  return (
    <View style={[styles.container, isShort && styles.compact, style]}>
      <HeroIcon icon={icon} tone={tone} />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button title={actionLabel} onPress={onAction} style={styles.action} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 20,
    paddingTop: 24,
    paddingBottom: 56,
  },
  compact: { paddingHorizontal: 0, paddingTop: 8, paddingBottom: 16 },
  title: { marginTop: 12 },
  action: { marginTop: 14 },
});
