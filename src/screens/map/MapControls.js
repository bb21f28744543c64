import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, SegmentedControl } from '../../components';

const FILTERS = ['all', 'spaces', 'deals'];

export default function MapControls({
  filter,
  onFilterChange,
  hasPosition,
  isFollowing,
  onRecenter,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <SegmentedControl
        floating
        label={t('map.filterLabel')}
        options={FILTERS.map((value) => ({ value, label: t(`map.filters.${value}`) }))}
        value={filter}
        onChange={onFilterChange}
      />
      {hasPosition ? (
        <IconButton
          icon={isFollowing ? 'navigate' : 'navigate-outline'}
          label={t('map.recenter')}
          onPress={onRecenter}
        />
      ) : (
        <IconButton
          icon="search"
          label={t('map.cities.title')}
          onPress={() => navigation.navigate('CityChoice')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between', gap: 8, pointerEvents: 'box-none' },
});
