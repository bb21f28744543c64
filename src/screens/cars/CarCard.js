import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, LicensePlate, ListGroup, ListRow, Text, Touchable } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatTimePhrase, getStayLabel } from '../../utils/stays';
import { getMinutesUntil, SECOND_MS } from '../../utils/time';
import CarAvatar from './CarAvatar';

const CLOCK_INTERVAL_MS = 15 * SECOND_MS;

function StayRow({ stay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(CLOCK_INTERVAL_MS);
  const isExpired = getMinutesUntil(stay.plannedEndAt, now) <= 0;
  return (
    <ListRow
      icon="time-outline"
      tone={isExpired ? 'danger' : 'success'}
      title={
        isExpired
          ? t('cars.overdue')
          : t('cars.parkedUntil', {
              until: formatTimePhrase('until', Date.parse(stay.plannedEndAt), now),
            })
      }
      subtitle={getStayLabel(stay, t)}
      onPress={() => navigation.navigate('ActiveStay', { stayId: stay.id })}
    />
  );
}

/** A car, which opens its form, above its open `stay` if it has one. */
export default function CarCard({ car, stay }) {
  const { hasLargeText } = useWindowLayout();
  const navigation = useNavigation();
  return (
    <ListGroup>
      <Touchable
        onPress={() => navigation.navigate('CarForm', { carId: car.id })}
        style={styles.car}
      >
        <CarAvatar colour={car.colour} size={hasLargeText ? 36 : 56} />
        <View style={styles.details}>
          <Text variant="headline">{car.nickname}</Text>
          <LicensePlate plate={car.plate} />
        </View>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Touchable>
      {stay && <StayRow stay={stay} />}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  car: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: 14 },
  details: { flex: 1, alignItems: 'flex-start', gap: 6 },
});
