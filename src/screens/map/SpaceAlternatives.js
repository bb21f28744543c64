import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, EmptyState, ListGroup, SectionLabel, StackScreen } from '../../components';
import { useNearbySpaces } from '../../hooks/useSpaces';
import NearestCarParks from './NearestCarParks';
import SpaceRow from './SpaceRow';

const CAR_PARK_COUNT = 2;

/** Shown when `spaceId` is gone, or the driver has reported it: offers the next nearest space. */
export default function SpaceAlternatives({ spaceId, search, isReported }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { spaces, now } = useNearbySpaces(search.position);
  const nextSpace = spaces.find(
    ({ id, isOwn, reportedOccupied }) => id !== spaceId && !isOwn && !reportedOccupied,
  );
  const openNextSpace = () => navigation.replace('SpaceDetail', { spaceId: nextSpace.id });

  return (
    <StackScreen
      title={t('spaces.detail.title')}
      footer={
        nextSpace ? (
          <Button title={t('spaces.gone.showNext')} onPress={openNextSpace} />
        ) : (
          <Button title={t('spaces.gone.backToMap')} onPress={() => navigation.popTo('Tabs')} />
        )
      }
    >
      <EmptyState
        icon={isReported ? 'flag-outline' : 'hourglass-outline'}
        title={t(isReported ? 'spaces.gone.reportedTitle' : 'spaces.gone.title')}
        message={t(nextSpace ? 'spaces.gone.nextMessage' : 'spaces.gone.noneMessage')}
        style={styles.message}
      />
      {nextSpace ? (
        <>
          <SectionLabel>{t('spaces.gone.next')}</SectionLabel>
          <ListGroup>
            <SpaceRow space={nextSpace} now={now} onPress={openNextSpace} />
          </ListGroup>
        </>
      ) : (
        <NearestCarParks position={search.position} area={search.area} maxCount={CAR_PARK_COUNT} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  message: { paddingBottom: 24 },
});
