import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../context/DeviceContext';
import { useDialog } from '../../context/DialogContext';
import { useBusinesses, useOpenCoupon } from '../../hooks/useCoupons';
import { businessCategories } from '../../theme/businessCategories';
import { markerImages } from '../../theme/markerImages';

/** A marker for each business around `area`. It opens the coupon, or a choice of them. */
function ShopMarkers({ area }) {
  const { t } = useTranslation();
  const { Marker } = useDevice().map;
  const { choose } = useDialog();
  const openCoupon = useOpenCoupon();

  function chooseCoupon(business, coupons) {
    return choose({
      title: business.name,
      message: business.address,
      options: coupons.map((coupon) => ({
        value: coupon,
        icon: businessCategories[business.category].icon,
        label: coupon.title,
        subtitle: t('common.credits', { count: coupon.creditCost }),
      })),
    });
  }

  async function openBusiness({ coupons, ...business }) {
    const coupon = coupons.length === 1 ? coupons[0] : await chooseCoupon(business, coupons);
    if (coupon) {
      openCoupon({ ...coupon, business });
    }
  }

  return useBusinesses(area).map((business) => (
    <Marker
      key={business.id}
      position={business}
      image={markerImages.shop}
      accessibilityLabel={t('store.marker', {
        name: business.name,
        count: business.coupons.length,
      })}
      onPress={() => {
        openBusiness(business);
      }}
    />
  ));
}

export default memo(ShopMarkers);
