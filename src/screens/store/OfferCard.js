import { useTranslation } from 'react-i18next';

import { CreditPill, Text } from '../../components';
import { useServerClock } from '../../context/ApiContext';
import { useAccount } from '../../hooks/useAccount';
import { useOpenCoupon } from '../../hooks/useCoupons';
import { getRedeemRefusal } from '../../utils/coupons';
import { formatDistance, getDistanceMeters } from '../../utils/distance';
import CouponCard from './CouponCard';

const LOW_STOCK_COUNT = 5;

export default function OfferCard({ coupon, position }) {
  const { t } = useTranslation();
  const account = useAccount();
  const openCoupon = useOpenCoupon();
  const { business, creditCost, stock } = coupon;
  const refusal = getRedeemRefusal(coupon, account, useServerClock().getNow());
  const distance = position && formatDistance(getDistanceMeters(position, business));

  const isStockLow = stock !== null && stock <= LOW_STOCK_COUNT;
  const note = refusal
    ? t(`store.refusals.${refusal}`, { count: creditCost - account.creditBalance })
    : isStockLow && t('store.unitsLeft', { count: stock });

  return (
    <CouponCard
      business={business}
      title={coupon.title}
      subtitle={[business.name, distance].filter(Boolean).join(' · ')}
      statusLabel={[t('common.credits', { count: creditCost }), note].filter(Boolean).join(', ')}
      isDimmed={refusal === 'soldOut' || refusal === 'expired'}
      onPress={() => openCoupon(coupon)}
    >
      <CreditPill compact amount={creditCost} />
      {note && (
        <Text variant="caption" color={refusal ? 'textSecondary' : 'warning'}>
          {note}
        </Text>
      )}
    </CouponCard>
  );
}
