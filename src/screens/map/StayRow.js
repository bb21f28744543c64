import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import StayCountdown from '../../components/StayCountdown';
import { useNow } from '../../hooks/useNow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatTimePhrase, getCarLabel, getStayLabel } from '../../utils/stays';
import { HOUR_MS } from '../../utils/time';

const SUBTITLE_UPDATE_INTERVAL_MS = 10_000;

function getSubtitle(stay, now, t) {
  if (stay.isPending || stay.refusal) {
    return t('map.stay.savedOnPhone');
  }
  const endTime = Date.parse(stay.plannedEndAt);
  const at = formatTimePhrase('at', endTime, now);
  return t(endTime <= now ? 'map.stay.expired' : 'stays.park.ends', { at });
}

export default function StayRow({ stay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SUBTITLE_UPDATE_INTERVAL_MS);
  const { isShort } = useWindowLayout();
  const showsHours = Math.abs(Date.parse(stay.plannedEndAt) - now) > HOUR_MS;

  return (
    <ListRow
      left={<StayCountdown plannedEndAt={stay.plannedEndAt} fontSize={showsHours ? 22 : 30} />}
      title={`${getCarLabel(stay, t)} · ${getStayLabel(stay, t)}`}
      titleLineCount={isShort ? 1 : 2}
      subtitle={getSubtitle(stay, now, t)}
      onPress={() => navigation.navigate('ActiveStay', { stayId: stay.id })}
    />
  );
}
