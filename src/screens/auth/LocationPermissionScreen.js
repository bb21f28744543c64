import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, HeroIcon, ListGroup, ListRow, StackScreen, Text } from '../../components';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import { useLocationStep } from './useLocationStep';

const REASON_ICONS = { car: 'car-outline', spaces: 'map-outline', privacy: 'lock-closed-outline' };

export default function LocationPermissionScreen({ navigation }) {
  const { t } = useTranslation();
  const { requestPermission } = useLocationPermission();
  const { markCompleted } = useLocationStep();

  function completeStep() {
    markCompleted();
    navigation.replace('Tabs');
  }

  return (
    <StackScreen
      hideBack
      footer={
        <>
          <Button
            title={t('auth.location.allow')}
            icon="navigate"
            onPress={() => requestPermission().finally(completeStep)}
          />
          <Button title={t('auth.location.skip')} variant="muted" onPress={completeStep} />
        </>
      }
    >
      <View style={styles.introduction}>
        <HeroIcon icon="location" />
        <Text variant="title" role="heading" align="center" style={styles.title}>
          {t('auth.location.title')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.location.message')}
        </Text>
      </View>
      <ListGroup>
        {Object.entries(REASON_ICONS).map(([reason, icon]) => (
          <ListRow
            key={reason}
            icon={icon}
            title={t(`auth.location.reasons.${reason}.title`)}
            subtitle={t(`auth.location.reasons.${reason}.message`)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" align="center">
        {t('auth.location.alternative')}
      </Text>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, justifyContent: 'center', gap: 8, marginBottom: 8 },
  title: { marginTop: 12 },
});
