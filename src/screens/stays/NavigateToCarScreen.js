import { useTranslation } from 'react-i18next';

import {
  Button,
  EmptyState,
  FloatingPill,
  ListGroup,
  MapPanelScreen,
  StackScreen,
} from '../../components';
import CarMarker from '../../components/map/CarMarker';
import RouteMap from '../../components/map/RouteMap';
import { formatRemainingTime } from '../../components/StayCountdown';
import { useFix } from '../../hooks/useFix';
import { useNow } from '../../hooks/useNow';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useStay } from '../../hooks/useStays';
import { getCarLabel, getCountdownColor, getStayPosition } from '../../utils/stays';
import ClosedStay from './ClosedStay';
import { PANEL_MAP_PADDING } from './stayMap';
import StayNoteRow from './StayNoteRow';
import WalkSummary from './WalkSummary';

export default function NavigateToCarScreen({ navigation, route }) {
  const { t } = useTranslation();
  const stay = useStay(route.params.stayId);
  const { fix } = useFix();
  const openDirections = useOpenDirections();

  if (!stay || stay.endedAt) {
    return <ClosedStay />;
  }

  const position = getStayPosition(stay);
  if (!position) {
    return (
      <StackScreen title={t('stays.navigate.action')}>
        <EmptyState
          icon="location-outline"
          title={t('stays.navigate.erasedTitle')}
          message={t('stays.navigate.erasedMessage')}
        />
      </StackScreen>
    );
  }

  return (
    <MapPanelScreen
      map={
        <RouteMap dotted from={fix} to={position} padding={PANEL_MAP_PADDING}>
          <CarMarker position={position} accessibilityLabel={getCarLabel(stay, t)} />
        </RouteMap>
      }
      action={
        <RemainingTimePill
          plannedEndAt={stay.plannedEndAt}
          onPress={() => navigation.navigate('ActiveStay', { stayId: stay.id }, { pop: true })}
        />
      }
      footer={
        <Button
          title={t('stays.navigate.openMaps')}
          variant="outline"
          icon="map-outline"
          onPress={() => openDirections(position, 'walking')}
        />
      }
    >
      <WalkSummary stay={stay} fix={fix} />
      <ListGroup>
        <StayNoteRow stayId={stay.id} />
      </ListGroup>
    </MapPanelScreen>
  );
}

function RemainingTimePill({ plannedEndAt, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  return (
    <FloatingPill
      icon="time-outline"
      label={formatRemainingTime(plannedEndAt, now, t)}
      color={getCountdownColor(Date.parse(plannedEndAt) - now)}
      onPress={onPress}
    />
  );
}
