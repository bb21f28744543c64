import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListGroup, ListRow, SectionLabel, StackScreen, Text, Wordmark } from '../../components';

const CREDIT_ICONS = { maps: 'map-outline', openData: 'business-outline', design: 'text-outline' };

export default function AboutScreen() {
  const { t } = useTranslation();
  const { version, extra } = Constants.expoConfig;
  return (
    <StackScreen title={t('settings.about.title')}>
      <View style={styles.introduction}>
        <Wordmark stacked />
        <Text color="textSecondary" align="center">
          {t('settings.about.description')}
        </Text>
      </View>
      <ListGroup>
        <ListRow icon="pricetag-outline" title={t('settings.about.version')} value={version} />
        {extra?.commitHash && (
          <ListRow
            icon="git-commit-outline"
            title={t('settings.about.build')}
            value={extra.commitHash}
          />
        )}
      </ListGroup>
      <SectionLabel>{t('settings.about.creditsTitle')}</SectionLabel>
      <ListGroup>
        {Object.entries(CREDIT_ICONS).map(([credit, icon]) => (
          <ListRow
            key={credit}
            icon={icon}
            title={t(`settings.about.credits.${credit}.title`)}
            subtitle={t(`settings.about.credits.${credit}.text`)}
          />
        ))}
      </ListGroup>
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: 6, paddingHorizontal: 12, paddingVertical: 12 },
});
