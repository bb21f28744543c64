import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../components';
import { useFix } from '../../hooks/useFix';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import { formatDate } from '../../utils/time';

/** The expiry, the address with directions, and the terms. */
export default function CouponFacts({ coupon, terms, now, showsExpiry = true }) {
  const { t } = useTranslation();
  const { fix } = useFix();
  const openDirections = useOpenDirections();
  const { business, validUntil } = coupon;
  const distance = fix && formatDistance(getDistanceMeters(fix, business));

  return (
    <ListGroup>
      {showsExpiry && (
        <ListRow
          icon="calendar-outline"
          title={t('store.validUntil', { date: formatDate(validUntil, now) })}
        />
      )}
      <ListRow
        icon="location-outline"
        title={business.address}
        subtitle={distance ? t('store.directionsFromHere', { distance }) : t('store.directions')}
        onPress={() => openDirections(business, 'driving')}
      />
      {Boolean(terms) && (
        <ListRow icon="document-text-outline" title={t('store.terms')} subtitle={terms} />
      )}
    </ListGroup>
  );
}
