import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, IconHalo, MapPanelScreen, Text } from '../../components';
import CarMarker from '../../components/map/CarMarker';
import RouteMap from '../../components/map/RouteMap';
import RestrictedZoneWarning from '../../components/RestrictedZoneWarning';
import { useServerClock } from '../../context/ApiContext';
import { useReminderPermissions } from '../../hooks/reminders/useReminderPermissions';
import { useNow } from '../../hooks/useNow';
import { useParking } from '../../hooks/useParking';
import { spacing } from '../../theme';
import { getSpaceStreet } from '../../utils/spaces';
import { formatTimePhrase, getDefaultCar } from '../../utils/stays';
import { HOUR_MS } from '../../utils/time';
import { useStayCommands } from '../stays/useStayCommands';

/** Follows "I took it". One tap parks the default car at `space`, unless it is parked elsewhere. */
export default function TakenSpaceView({ space }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const clock = useServerClock();
  const now = useNow();
  const { cars, stays } = useParking();
  const { startStay } = useStayCommands();
  const { requestNotifications } = useReminderPermissions();
  const position = { lat: space.lat, lng: space.lng };
  const car = getDefaultCar(cars, stays);
  const isCarAvailable = car && stays.every(({ carId, endedAt }) => carId !== car.id || endedAt);
  const openParkingForm = () => navigation.replace('ParkHere', { position });

  async function parkCar() {
    const id = randomUUID();
    const startTime = clock.getNow();
    const isStarted = await startStay({
      id,
      carId: car.id,
      position,
      address: { street: space.street },
      startTime,
      plannedEndTime: startTime + HOUR_MS,
      shared: true,
    });
    if (isStarted) {
      navigation.replace('ActiveStay', { stayId: id });
      await requestNotifications();
    }
  }

  return (
    <MapPanelScreen
      map={
        <RouteMap from={null} to={position}>
          <CarMarker position={position} accessibilityLabel={getSpaceStreet(space, t)} />
        </RouteMap>
      }
      footer={
        isCarAvailable ? (
          <>
            <Text variant="caption" align="center">
              {t('spaces.taken.sharingNote')}
            </Text>
            <Button
              title={t('spaces.taken.parkUntil', {
                car: car.nickname,
                until: formatTimePhrase('until', now + HOUR_MS, now),
              })}
              onPress={parkCar}
            />
            <Button variant="outline" title={t('spaces.taken.options')} onPress={openParkingForm} />
          </>
        ) : (
          <Button icon="add-circle" title={t('map.parkHere')} onPress={openParkingForm} />
        )
      }
    >
      <View style={styles.heading}>
        <IconHalo icon="checkmark" tone="success" size={52} />
        <View style={styles.titles}>
          <Text variant="title" role="heading">
            {t('spaces.taken.title')}
          </Text>
          <Text color="textSecondary">{getSpaceStreet(space, t)}</Text>
        </View>
      </View>
      <Text color="textSecondary">{t('spaces.taken.message')}</Text>
      <RestrictedZoneWarning position={position} />
    </MapPanelScreen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  titles: { flex: 1 },
});
