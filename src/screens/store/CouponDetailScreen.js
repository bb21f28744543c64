import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import {
  Banner,
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonList,
  StackScreen,
  StatStrip,
} from '../../components';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useCoupon } from '../../hooks/useCoupons';
import { useNow } from '../../hooks/useNow';
import { useRedemptions } from '../../hooks/useRedemptions';
import { radii } from '../../theme';
import { getRedemptionState } from '../../utils/coupons';
import { MINUTE_MS } from '../../utils/time';
import CouponFacts from './CouponFacts';
import CouponHeading from './CouponHeading';
import RedeemButton from './RedeemButton';

// In a shorter window, a large heading would push the terms out of view.
const MIN_HEIGHT_FOR_LARGE_HEADING = 780;

export default function CouponDetailScreen({ route, navigation }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { height } = useWindowDimensions();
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
        {error ? (
          <ErrorState message={error.message} isOffline={!isOnline} onRetry={refetch} />
        ) : (
          <>
            <Skeleton height={168} radius={radii.card} />
            <SkeletonList />
          </>
        )}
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
        large={height >= MIN_HEIGHT_FOR_LARGE_HEADING}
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
