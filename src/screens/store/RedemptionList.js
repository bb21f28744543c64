import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EmptyState, Text } from '../../components';
import PagedTabList from '../../components/PagedTabList';
import { useNow } from '../../hooks/useNow';
import { useRedemptions } from '../../hooks/useRedemptions';
import { getRedemptionState } from '../../utils/coupons';
import { MINUTE_MS } from '../../utils/time';
import CouponCard, { COUPON_CARD_HEIGHT } from './CouponCard';
import RedemptionStatePill from './RedemptionStatePill';

export default function RedemptionList({ header, onBrowseOffers }) {
  const { t } = useTranslation();
  const redemptions = useRedemptions();
  const now = useNow(MINUTE_MS);

  const isUsable = (redemption) => getRedemptionState(redemption, now) === 'issued';
  const items = [
    ...redemptions.items.filter(isUsable),
    ...redemptions.items.filter((redemption) => !isUsable(redemption)),
  ];

  return (
    <PagedTabList
      list={{ ...redemptions, items }}
      renderItem={({ item }) => <RedemptionCard redemption={item} now={now} />}
      rowHeight={COUPON_CARD_HEIGHT}
      offlineMessage={t('store.codesOffline')}
      header={header}
      emptyState={
        <EmptyState
          icon="ticket-outline"
          title={t('store.noCoupons.title')}
          message={t('store.noCoupons.message')}
          actionLabel={t('store.browseOffers')}
          onAction={onBrowseOffers}
        />
      }
    />
  );
}

function RedemptionCard({ redemption, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { business } = redemption.coupon;
  const state = getRedemptionState(redemption, now);
  const isUsable = state === 'issued';

  return (
    <CouponCard
      business={business}
      title={redemption.title}
      subtitle={business.name}
      statusLabel={t(`store.states.${state}`)}
      isDimmed={!isUsable}
      onPress={() => navigation.navigate('Redemption', { redemptionId: redemption.id })}
    >
      <RedemptionStatePill state={state} />
      <Text variant="strong" color={isUsable ? 'display' : 'textSecondary'} style={styles.code}>
        {redemption.code}
      </Text>
    </CouponCard>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 1 },
});
