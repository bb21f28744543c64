import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import CarMarker from '../../components/map/CarMarker';
import { useNow } from '../../hooks/useNow';
import { getCarLabel, getStayPosition } from '../../utils/stays';

const EXPIRY_CHECK_INTERVAL_MS = 10_000;

export default function StayMarkers({ stays }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow(EXPIRY_CHECK_INTERVAL_MS);
  return stays
    .filter(getStayPosition)
    .map((stay) => (
      <CarMarker
        key={stay.id}
        position={stay}
        isExpired={Date.parse(stay.plannedEndAt) <= now}
        accessibilityLabel={t('map.carMarker', { car: getCarLabel(stay, t) })}
        onPress={() => navigation.navigate('ActiveStay', { stayId: stay.id })}
      />
    ));
}
