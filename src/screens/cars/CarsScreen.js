import { useTranslation } from 'react-i18next';

import {
  Banner,
  EmptyState,
  IconButton,
  ListGroup,
  ListRow,
  QueryPlaceholder,
  TabScreen,
  Text,
} from '../../components';
import { useToast } from '../../context/ToastContext';
import { useCars } from '../../hooks/useCars';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useOpenStays } from '../../hooks/useStays';
import { MAX_CAR_COUNT } from '../../utils/cars';
import CarCard from './CarCard';

export default function CarsScreen({ navigation }) {
  const { t } = useTranslation();
  const { cars, isLoading, error, refetch } = useCars();
  const { stays } = useOpenStays();
  const isOnline = useIsOnline();
  const showToast = useToast();

  function addCar() {
    if (cars.length >= MAX_CAR_COUNT) {
      showToast({ message: t('cars.limit', { limit: MAX_CAR_COUNT }), tone: 'warning' });
    } else {
      navigation.navigate('CarForm');
    }
  }

  function renderContent() {
    if (cars.length > 0) {
      return (
        <>
          {!isOnline && <Banner tone="offline" message={t('cars.offline')} />}
          {cars.map((car) => (
            <CarCard key={car.id} car={car} stay={stays.find((stay) => stay.carId === car.id)} />
          ))}
          <ListGroup>
            <ListRow
              icon="time-outline"
              title={t('cars.history')}
              subtitle={t('cars.historySubtitle')}
              onPress={() => navigation.navigate('StayHistory')}
            />
          </ListGroup>
          <Text variant="caption" align="center">
            {t('cars.privacyNote')}
          </Text>
        </>
      );
    }
    if (isLoading || error) {
      return <QueryPlaceholder error={error} onRetry={refetch} rowCount={2} rowHeight={84} />;
    }
    return (
      <EmptyState
        icon="car-outline"
        title={t('cars.empty.title')}
        message={t('cars.empty.message')}
        actionLabel={t('cars.add')}
        onAction={addCar}
      />
    );
  }

  return (
    <TabScreen
      title={t('cars.title')}
      action={<IconButton icon="add" label={t('cars.newTitle')} onPress={addCar} />}
    >
      {renderContent()}
    </TabScreen>
  );
}
