import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';

import { getBusinesses, getCoupon, getCoupons } from '../api/coupons';
import { useApi } from '../context/ApiContext';
import { usePagedQuery } from './usePagedQuery';

/** The prefix of every query that holds a coupon's cost or stock. */
export const OFFERS_QUERY_KEY = ['offers'];

const AREA_QUERY_OPTIONS = { staleTime: 60_000, placeholderData: keepPreviousData };
const NO_BUSINESSES = [];

function getCouponQueryKey(couponId) {
  return [...OFFERS_QUERY_KEY, 'coupon', couponId];
}

/**
 * Nearest first. Without an `area`, every coupon is listed, cheapest first, but not while
 * `isLocating`: the nearby coupons would replace that list a moment later.
 */
export function useCoupons({ area, radiusMeters, isLocating }) {
  const api = useApi();
  const search = area && { ...area, radiusMeters };
  return usePagedQuery(
    [...OFFERS_QUERY_KEY, 'coupons', search],
    (page) => getCoupons(api, { ...search, ...page }),
    { ...AREA_QUERY_OPTIONS, enabled: area !== null || !isLocating },
  );
}

export function useCoupon(couponId) {
  const api = useApi();
  return useQuery({
    queryKey: getCouponQueryKey(couponId),
    queryFn: () => getCoupon(api, couponId),
  });
}

export function useBusinesses(area) {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...OFFERS_QUERY_KEY, 'businesses', area],
    queryFn: () => getBusinesses(api, area),
    enabled: Boolean(area),
    ...AREA_QUERY_OPTIONS,
  });
  return data ?? NO_BUSINESSES;
}

/** Returns a function that opens a listed coupon's screen without waiting for the network. */
export function useOpenCoupon() {
  const queryClient = useQueryClient();
  const navigation = useNavigation();
  return (coupon) => {
    queryClient.setQueryData(getCouponQueryKey(coupon.id), coupon);
    navigation.navigate('CouponDetail', { couponId: coupon.id });
  };
}
