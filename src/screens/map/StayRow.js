import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import StayCountdown from '../../components/StayCountdown';
import { useNow } from '../../hooks/useNow';
import { getCarLabel, getStayLabel } from '../../utils/stays';
import { formatDayTime } from '../../utils/time';

const SUBTITLE_UPDATE_INTERVAL_MS = 10_000;

function getSubtitle(stay, now, t) {
  if (stay.isPending || stay.refusal) {
    return t('map.stay.savedOnPhone');
  }
  const time = formatDayTime(stay.plannedEndAt, now);
  return t(Date.parse(stay.plannedEndAt) <= now ? 'map.stay.expired' : 'map.stay.until', { time });
}

export default function StayRow({ stay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(SUBTITLE_UPDATE_INTERVAL_MS);
  return (
    <ListRow
      left={<StayCountdown plannedEndAt={stay.plannedEndAt} fontSize={30} />}
      title={`${getCarLabel(stay, t)} · ${getStayLabel(stay, t)}`}
      subtitle={getSubtitle(stay, now, t)}
      onPress={() => navigation.navigate('ActiveStay', { stayId: stay.id })}
    />
  );
}
