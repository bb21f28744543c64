import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  Banner,
  EmptyState,
  QueryPlaceholder,
  Skeleton,
  StackScreen,
  StatStrip,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useCoupon } from '../../hooks/useCoupons';
import { useNow } from '../../hooks/useNow';
import { useRedemptions } from '../../hooks/useRedemptions';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { radii } from '../../theme';
import { getRedemptionState } from '../../utils/coupons';
import { MINUTE_MS } from '../../utils/time';
import CouponFacts from './CouponFacts';
import CouponHeading from './CouponHeading';
import RedeemButton from './RedeemButton';

export default function CouponDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { isShort } = useWindowLayout();
  const now = useNow(MINUTE_MS);
  const { creditBalance } = useAccount();
  const { data: coupon, error, refetch } = useCoupon(route.params.couponId);
  const { items: redemptions } = useRedemptions();
  const title = t('store.offer');

  if (error?.code === 'coupon_not_found') {
    return (
      <StackScreen title={title}>
        <EmptyState
          icon="ticket-outline"
          title={t('store.withdrawn.title')}
          message={t('store.withdrawn.message')}
          actionLabel={t('store.browseOffers')}
          onAction={() => navigation.popTo('Tabs', { screen: 'Store' })}
        />
      </StackScreen>
    );
  }
  if (!coupon) {
    return (
      <StackScreen title={title}>
        {!error && <Skeleton height={168} radius={radii.card} />}
        <QueryPlaceholder error={error} onRetry={refetch} />
      </StackScreen>
    );
  }

  const unusedRedemption = redemptions.find(
    (item) => item.coupon.id === coupon.id && getRedemptionState(item, now) === 'issued',
  );
  const figures = [
    { value: coupon.creditCost, label: t('store.figures.cost', { count: coupon.creditCost }) },
    { value: creditBalance, label: t('store.figures.balance') },
    coupon.stock === null
      ? { value: '∞', label: t('store.figures.unlimited') }
      : { value: coupon.stock, label: t('store.figures.stock', { count: coupon.stock }) },
  ];

  return (
    <StackScreen title={title} footer={<RedeemButton key={coupon.id} coupon={coupon} now={now} />}>
      <CouponHeading
        business={coupon.business}
        title={coupon.title}
        large={!isShort}
        style={styles.heading}
      />
      {unusedRedemption && (
        <Banner
          tone="success"
          icon="ticket-outline"
          message={t('store.alreadyRedeemed')}
          actionLabel={t('store.showCode')}
          onAction={() => navigation.navigate('Redemption', { redemptionId: unusedRedemption.id })}
        />
      )}
      <StatStrip items={figures} />
      <CouponFacts coupon={coupon} terms={coupon.terms} now={now} />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  heading: { borderRadius: radii.card },
});
