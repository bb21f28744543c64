import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button, Card, EmptyState, QueryPlaceholder, StackScreen, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useRedemptions } from '../../hooks/useRedemptions';
import { getRedemptionState } from '../../utils/coupons';
import { formatDate, formatDateTime, MINUTE_MS } from '../../utils/time';
import CouponFacts from './CouponFacts';
import CouponHeading from './CouponHeading';
import RedemptionCode from './RedemptionCode';
import RedemptionStatePill from './RedemptionStatePill';

export default function RedemptionScreen({ route, navigation }) {
  const { t } = useTranslation();
  const now = useNow(MINUTE_MS);
  const openDirections = useOpenDirections();
  const { items, isLoading, error, refetch } = useRedemptions();
  const redemption = items.find(({ id }) => id === route.params.redemptionId);
  const title = t('store.myCoupon');

  if (!redemption) {
    return (
      <StackScreen title={title}>
        {isLoading || error ? (
          <QueryPlaceholder error={error} onRetry={refetch} />
        ) : (
          <EmptyState
            icon="ticket-outline"
            title={t('store.missingCoupon')}
            actionLabel={t('store.browseOffers')}
            onAction={() => navigation.popTo('Tabs', { screen: 'Store' })}
          />
        )}
      </StackScreen>
    );
  }

  const { coupon, usedAt } = redemption;
  const state = getRedemptionState(redemption, now);
  const isUsable = state === 'issued';

  return (
    <StackScreen
      title={title}
      footer={
        isUsable ? (
          <Button
            variant="outline"
            icon="navigate"
            title={t('store.directions')}
            onPress={() => openDirections(coupon.business, 'driving')}
          />
        ) : (
          <Button variant="outline" title={t('common.done')} onPress={() => navigation.goBack()} />
        )
      }
    >
      <Card padded={false}>
        <CouponHeading business={coupon.business} title={redemption.title} />
        <View style={styles.code}>
          <Text color="textSecondary" align="center" aria-live="polite">
            {t(`store.stateMessages.${state}`, {
              time: usedAt && formatDateTime(usedAt),
              date: formatDate(coupon.validUntil, now),
            })}
          </Text>
          <RedemptionCode code={redemption.code} isUsable={isUsable} />
          <RedemptionStatePill state={state} />
        </View>
      </Card>
      {(isUsable || state === 'used') && (
        <CouponFacts coupon={coupon} terms={redemption.terms} now={now} showsExpiry={isUsable} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  code: { alignItems: 'center', gap: 16, paddingHorizontal: 18, paddingVertical: 24 },
});
