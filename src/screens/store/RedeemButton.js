import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner, Button, StatusPill } from '../../components';
import { useDialog } from '../../context/DialogContext';
import { useToast } from '../../context/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useIsOnline } from '../../hooks/useConnectivity';
import { useRedeemCoupon } from '../../hooks/useRedemptions';
import { getRedeemRefusal } from '../../utils/coupons';

const REFUSAL_ICONS = {
  expired: 'time-outline',
  soldOut: 'close-circle-outline',
  suspended: 'pause-circle-outline',
  insufficientCredits: 'sparkles',
};

/** Redeem, with its confirmation, and with the reason when it is disabled or fails. */
export default function RedeemButton({ coupon, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isOnline = useIsOnline();
  const { confirm } = useDialog();
  const showToast = useToast();
  const { mutate: redeemCoupon, isIdle, isError, error } = useRedeemCoupon(coupon);

  // The debit can arrive on the socket before the reply, and must not read as a refusal.
  const isRedeeming = !isIdle && !isError;
  const refusal =
    !isRedeeming && (getRedeemRefusal(coupon, account, now) ?? (isOnline ? null : 'offline'));
  const refusalText =
    refusal && t(`store.refusals.${refusal}`, { count: coupon.creditCost - account.creditBalance });

  function showRedemption({ id }) {
    showToast({ message: t('store.redeemed'), icon: 'ticket' });
    navigation.replace('Redemption', { redemptionId: id });
  }

  async function confirmAndRedeem() {
    const cost = t('common.credits', { count: coupon.creditCost });
    const isConfirmed = await confirm({
      icon: 'ticket-outline',
      title: t('store.confirm.title', { title: coupon.title }),
      message: t('store.confirm.message', { business: coupon.business.name }),
      confirmLabel: t('store.confirm.action', { cost }),
    });
    if (isConfirmed) {
      redeemCoupon(undefined, { onSuccess: showRedemption });
    }
  }

  return (
    <>
      {error && <Banner tone="danger" message={error.message} />}
      {refusal === 'offline' && <Banner tone="offline" message={refusalText} />}
      {refusal in REFUSAL_ICONS && (
        <StatusPill
          tone="warning"
          icon={REFUSAL_ICONS[refusal]}
          label={refusalText}
          style={styles.refusal}
        />
      )}
      <Button
        icon="ticket"
        title={t('store.redeem')}
        accessibilityHint={refusalText || undefined}
        disabled={Boolean(refusal)}
        loading={isRedeeming}
        onPress={() => {
          confirmAndRedeem();
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  refusal: { alignSelf: 'center' },
});
