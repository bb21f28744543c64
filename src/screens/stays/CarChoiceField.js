import { useTranslation } from 'react-i18next';

import { Banner, CarFields, OptionGroup, Skeleton, Text } from '../../components';
import { radii, sizes } from '../../theme';

// More cars than this scroll sideways, so that the duration stays in view.
const MAX_WRAPPED_CAR_COUNT = 3;

/** @param {{ choice: ReturnType<typeof import('./useCarChoice').useCarChoice> }} props */
export default function CarChoiceField({ choice, draftStayId }) {
  const { t } = useTranslation();
  const { cars, car, isLoading, control, openStay, chooseCar } = choice;

  if (isLoading) {
    return <Skeleton width={120} height={sizes.touchTarget} radius={radii.pill} />;
  }
  if (!car) {
    return (
      <>
        <Text variant="headline">{t('stays.park.firstCar')}</Text>
        <CarFields control={control} compact />
      </>
    );
  }
  return (
    <>
      <OptionGroup
        label={t('stays.park.carLabel')}
        layout={cars.length > MAX_WRAPPED_CAR_COUNT ? 'scroll' : 'wrap'}
        options={cars.map(({ id, nickname }) => ({
          value: id,
          label: nickname,
          icon: id === car.id ? 'car' : 'car-outline',
        }))}
        value={car.id}
        onChange={chooseCar}
      />
      {openStay && openStay.id !== draftStayId && (
        <Banner tone="warning" message={t('stays.park.alreadyParked', { car: car.nickname })} />
      )}
    </>
  );
}
