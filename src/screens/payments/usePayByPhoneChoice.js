import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { usePaymentChoices } from '../../hooks/usePaymentChoices';
import { usePaymentZones } from '../../hooks/usePaymentZones';

/** The "Pay by phone" choice of a stay that is about to be saved at `pin`. */
export function usePayByPhoneChoice(pin) {
  const navigation = useNavigation();
  const { requestPayment } = usePaymentChoices();
  const [isOn, setIsOn] = useState(false);
  const accuracyMeters = pin.isFromFix ? pin.fix.accuracyMeters : undefined;
  const { data: zones } = usePaymentZones(pin.position, accuracyMeters);
  // While the zones of a moved pin are unknown, the choice stands.
  const isRequested = isOn && zones?.length !== 0;

  return {
    zones,
    isOn,
    setIsOn,

    /** Call it once the stay is saved and its screen is open. */
    continueToPayment(stayId) {
      if (isRequested) {
        requestPayment({ id: stayId });
        navigation.navigate('ConfirmPayment', { stayId, accuracyMeters });
      }
    },
  };
}
