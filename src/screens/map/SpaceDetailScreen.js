import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { MapPanelScreen, QueryPlaceholder, Skeleton, StackScreen } from '../../components';
import RouteMap from '../../components/map/RouteMap';
import RestrictedZoneWarning from '../../components/RestrictedZoneWarning';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import { useSpace, useSpaceActions } from '../../hooks/useSpace';
import { radii } from '../../theme';
import SpaceActions from './SpaceActions';
import SpaceAlternatives from './SpaceAlternatives';
import SpaceFigures from './SpaceFigures';
import SpaceHeading from './SpaceHeading';
import SpaceMarker from './SpaceMarker';
import SpaceMarkers from './SpaceMarkers';
import SpaceNotice from './SpaceNotice';
import TakenSpaceView from './TakenSpaceView';

export default function SpaceDetailScreen({ navigation, route }) {
  const { spaceId } = route.params;
  const { t } = useTranslation();
  const search = useSearchPosition();
  const { space, isGone, now, error, refetch } = useSpace(spaceId);
  const actions = useSpaceActions(spaceId);
  const openOtherSpace = useCallback(
    (otherSpaceId) => navigation.replace('SpaceDetail', { spaceId: otherSpaceId }),
    [navigation],
  );
  const isReported = actions.reportOccupied.isSuccess;
  // The driver's own write removes the space by socket before its response arrives.
  const isWriting = actions.take.isPending || actions.reportOccupied.isPending;

  if (actions.take.isSuccess) {
    return <TakenSpaceView space={actions.take.data} />;
  }
  if (isReported || (isGone && !isWriting)) {
    return <SpaceAlternatives spaceId={spaceId} search={search} isReported={isReported} />;
  }
  if (!space) {
    return (
      <StackScreen title={t('spaces.detail.title')}>
        {!error && <Skeleton height={280} radius={radii.card} />}
        <QueryPlaceholder error={error} onRetry={refetch} rowCount={2} />
      </StackScreen>
    );
  }

  return (
    <MapPanelScreen
      map={
        <RouteMap from={search.fix} to={space}>
          <SpaceMarkers
            position={search.position}
            hiddenSpaceIds={[spaceId]}
            onPress={openOtherSpace}
          />
          <SpaceMarker space={space} isSelected />
        </RouteMap>
      }
      footer={<SpaceActions space={space} fix={search.fix} actions={actions} />}
    >
      <SpaceHeading space={space} now={now} />
      <RestrictedZoneWarning position={space} />
      <SpaceNotice
        space={space}
        isStale={Boolean(error)}
        onRefresh={refetch}
        stopEnRoute={actions.stopEnRoute}
      />
      <SpaceFigures space={space} search={search} />
    </MapPanelScreen>
  );
}
