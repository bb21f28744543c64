import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { StatusPill, Text } from '../../components';
import { getSpaceStatus, getSpaceStreet, getSpaceTone } from '../../utils/spaces';
import { formatAge, formatClockTime } from '../../utils/time';

function getPill({ isOwn, minutesLeft, departureConfirmed }, t) {
  if (isOwn) {
    return { tone: 'primary', icon: 'person', label: t('spaces.own') };
  }
  if (minutesLeft > 0) {
    return { tone: 'neutral', icon: 'car-outline', label: t('spaces.detail.stillParked') };
  }
  return departureConfirmed
    ? { tone: 'success', icon: 'checkmark', label: t('spaces.detail.driverLeft') }
    : { tone: 'neutral', icon: 'help-circle-outline', label: t('spaces.detail.unconfirmed') };
}

function getTiming({ minutesLeft, departureConfirmed, freeAt }, now, t) {
  if (minutesLeft > 0) {
    return t('spaces.detail.leavingAt', { time: formatClockTime(freeAt) });
  }
  const age = formatAge(freeAt, now);
  return t(departureConfirmed ? 'spaces.detail.freed' : 'spaces.detail.wasDue', { age });
}

export default function SpaceHeading({ space, now }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.titleRow}>
        <Text variant="title" role="heading" color={getSpaceTone(space)}>
          {getSpaceStatus(space, t)}
        </Text>
        <StatusPill {...getPill(space, t)} />
      </View>
      <Text color="textSecondary">
        {getSpaceStreet(space, t)} · {getTiming(space, now, t)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 2,
  },
});
