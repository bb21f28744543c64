import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, EmptyState, OptionGroup, Text } from '../../components';
import PagedTabList from '../../components/PagedTabList';
import { useCoupons } from '../../hooks/useCoupons';
import { useSearchPosition } from '../../hooks/useSearchPosition';
import { sortByDistance } from '../../utils/coupons';
import BusinessFormRow from './BusinessFormRow';
import { COUPON_CARD_HEIGHT } from './CouponCard';
import OfferCard from './OfferCard';

const RADII_METERS = [1000, 2000, 5000];

/** A null `radiusMeters` means any distance. */
export default function OfferList({ header, radiusMeters, onRadiusChange }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { position, area, fix, isLocating } = useSearchPosition();
  const coupons = useCoupons({ area, radiusMeters, isLocating });
  // The server sorts from the rounded `area`, and the rows show distances from `position`.
  const items = useMemo(
    () => (position ? sortByDistance(coupons.items, position) : coupons.items),
    [coupons.items, position],
  );
  const isPositionUnknown = !fix && !isLocating;

  const radiusOptions = [
    ...RADII_METERS.map((value) => ({ value, label: `${value / 1000} km` })),
    { value: null, label: t('store.anyDistance') },
  ];

  return (
    <PagedTabList
      list={{ ...coupons, items }}
      renderItem={({ item }) => <OfferCard coupon={item} position={position} />}
      rowHeight={COUPON_CARD_HEIGHT}
      offlineMessage={t('store.offersOffline')}
      header={
        <>
          {header}
          {position && (
            <OptionGroup
              layout="scroll"
              label={t('store.distanceFilter')}
              options={radiusOptions}
              value={radiusMeters}
              onChange={onRadiusChange}
            />
          )}
          {isPositionUnknown && position && (
            <Text variant="caption">{t('store.distancesFromMapCenter')}</Text>
          )}
          {isPositionUnknown && !position && (
            <Banner
              icon="location-outline"
              message={t('store.noPosition')}
              actionLabel={t('map.cities.title')}
              onAction={() => navigation.navigate('CityChoice')}
            />
          )}
        </>
      }
      emptyState={
        position && radiusMeters ? (
          <EmptyState
            icon="storefront-outline"
            title={t('store.noneNearby.title', { kilometers: radiusMeters / 1000 })}
            message={t('store.noneNearby.message')}
            actionLabel={t('store.noneNearby.action')}
            onAction={() => onRadiusChange(null)}
          />
        ) : (
          <EmptyState
            icon="storefront-outline"
            title={t('store.noOffers.title')}
            message={t('store.noOffers.message')}
          />
        )
      }
      footer={<BusinessFormRow />}
    />
  );
}
