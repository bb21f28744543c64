import { useMutation, useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { createRedemption, getRedemptions } from '../api/coupons';
import { useApi } from '../context/ApiContext';
import { DURABLE_QUERY } from '../offline/queryClient';
import { ACCOUNT_QUERY_KEY } from './useAccount';
import { OFFERS_QUERY_KEY } from './useCoupons';
import { upsertPagedItem, usePagedQuery } from './usePagedQuery';
import { useSocketEvent } from './useSocket';

const REDEMPTIONS_QUERY_KEY = ['redemptions'];

/** Newest first, and stored on the phone so that codes are readable offline. */
export function useRedemptions() {
  const api = useApi();
  return usePagedQuery(REDEMPTIONS_QUERY_KEY, (page) => getRedemptions(api, page), DURABLE_QUERY);
}

/** Keeps the stored redemptions current, even if the store is never opened. Call it once. */
export function useRedemptionSync() {
  const queryClient = useQueryClient();
  const { refetch } = useRedemptions();
  useSocketEvent('connect', () => refetch());
  useSocketEvent('redemption_updated', (redemption) =>
    upsertPagedItem(queryClient, REDEMPTIONS_QUERY_KEY, redemption),
  );
}

/** Buys one unit. Every attempt sends the same id, so a retry after a lost reply debits once. */
export function useRedeemCoupon(coupon) {
  const api = useApi();
  const queryClient = useQueryClient();
  const [id] = useState(randomUUID);

  return useMutation({
    mutationFn: () =>
      createRedemption(api, { id, couponId: coupon.id, creditCost: coupon.creditCost }),
    onSuccess: (redemption) => upsertPagedItem(queryClient, REDEMPTIONS_QUERY_KEY, redemption),
    onError() {
      queryClient.invalidateQueries({ queryKey: REDEMPTIONS_QUERY_KEY });
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      queryClient.invalidateQueries({ queryKey: OFFERS_QUERY_KEY });
    },
  });
}
