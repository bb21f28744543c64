import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, IconHalo, ListGroup, StackScreen, Text } from '../../components';
import { spacing } from '../../theme';
import ExportRow from './ExportRow';

const SECTION_ICONS = {
  others: 'eye-off-outline',
  stored: 'server-outline',
  location: 'location-outline',
  phone: 'phone-portrait-outline',
  payments: 'card-outline',
  staff: 'people-outline',
  deletion: 'trash-outline',
};

export default function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('settings.privacy.title')}>
      <Text color="textSecondary">{t('settings.privacy.introduction')}</Text>
      {Object.entries(SECTION_ICONS).map(([section, icon]) => (
        <Card key={section}>
          <View style={styles.heading}>
            <IconHalo icon={icon} />
            <Text variant="headline" role="heading" style={styles.title}>
              {t(`settings.privacy.sections.${section}.title`)}
            </Text>
          </View>
          <Text>{t(`settings.privacy.sections.${section}.text`)}</Text>
        </Card>
      ))}
      <ListGroup>
        <ExportRow />
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  title: { flex: 1 },
});
