import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner, IconHalo, Text } from '../../components';
import { useLocationPermission } from '../../hooks/useLocationPermission';
import {
  formatDirection,
  formatDistance,
  getBearingDegrees,
  getDistanceMeters,
  getWalkingMinutes,
} from '../../utils/distance';
import { ARRIVAL_DISTANCE_METERS, getStayLabel } from '../../utils/stays';
import { formatDuration } from '../../utils/time';
import CompassArrow, { COMPASS_SIZE } from './CompassArrow';

/** The direction, distance and walking time from `fix` to the stay. */
export default function WalkSummary({ stay, fix }) {
  const { t } = useTranslation();
  const { status, enableLocation } = useLocationPermission();

  if (!fix) {
    return (
      <>
        <Summary
          symbol={<IconHalo icon="car" size={COMPASS_SIZE} />}
          heading={<Text variant="title">{getStayLabel(stay, t)}</Text>}
          caption={status === 'granted' ? t('stays.navigate.waitingForFix') : stay.city}
        />
        {status && status !== 'granted' && (
          <Banner
            icon="navigate-outline"
            message={t('stays.navigate.locationOff')}
            actionLabel={t('stays.enableLocation')}
            onAction={() => enableLocation()}
          />
        )}
      </>
    );
  }

  const distanceMeters = getDistanceMeters(fix, stay);
  if (distanceMeters <= ARRIVAL_DISTANCE_METERS) {
    return (
      <Summary
        symbol={<IconHalo icon="checkmark" tone="success" size={COMPASS_SIZE} />}
        heading={<Text variant="title">{t('stays.navigate.arrived')}</Text>}
        caption={stay.street}
      />
    );
  }

  const bearing = getBearingDegrees(fix, stay);
  return (
    <Summary
      symbol={<CompassArrow bearing={bearing} />}
      heading={<Text variant="figure">{formatDistance(distanceMeters)}</Text>}
      caption={t('stays.navigate.walk', {
        duration: formatDuration(getWalkingMinutes(distanceMeters)),
        direction: formatDirection(bearing),
      })}
    />
  );
}

function Summary({ symbol, heading, caption }) {
  return (
    <View style={styles.summary}>
      {symbol}
      <View style={styles.texts}>
        {heading}
        {Boolean(caption) && <Text variant="caption">{caption}</Text>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: 16 },
  texts: { flex: 1 },
});
