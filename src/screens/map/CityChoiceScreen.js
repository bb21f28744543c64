import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  EmptyState,
  ListItem,
  ListRow,
  StackScreen,
  TextField,
  useStackListStyle,
  VirtualList,
} from '../../components';
import { useLastMapCenter } from '../../hooks/useSearchPosition';
import { spacing } from '../../theme';
import { searchCities } from '../../utils/cities';

const MAX_QUERY_LENGTH = 40;

export default function CityChoiceScreen({ navigation }) {
  const { t } = useTranslation();
  const listStyle = useStackListStyle();
  const [query, setQuery] = useState('');
  const [, setLastMapCenter] = useLastMapCenter();
  const cities = searchCities(query);

  async function chooseCity({ position }) {
    await setLastMapCenter(position);
    navigation.goBack();
  }

  return (
    <StackScreen title={t('map.cities.title')} scroll={false}>
      <TextField
        hideLabel
        icon="search"
        label={t('map.cities.search')}
        placeholder={t('map.cities.search')}
        value={query}
        onChangeText={setQuery}
        onSubmitEditing={() => cities.length === 1 && chooseCity(cities[0])}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
        returnKeyType="search"
        style={styles.search}
      />
      <VirtualList
        data={cities}
        keyExtractor={({ name }) => name}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={listStyle}
        renderItem={({ item, index }) => (
          <ListItem isFirst={index === 0} isLast={index === cities.length - 1}>
            <ListRow icon="location-outline" title={item.name} onPress={() => chooseCity(item)} />
          </ListItem>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            title={t('map.cities.emptyTitle')}
            message={t('map.cities.emptyMessage')}
            actionLabel={t('map.cities.showAll')}
            onAction={() => setQuery('')}
          />
        }
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.screenGutter, paddingTop: 8, paddingBottom: spacing.gap },
});
