import { usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, FloatingPill, ListGroup, MapPanelScreen, SwitchRow, Text } from '../../components';
import RestrictedZoneWarning from '../../components/RestrictedZoneWarning';
import { useServerClock } from '../../context/ApiContext';
import { useToast } from '../../context/ToastContext';
import { useReminderPermissions } from '../../hooks/reminders/useReminderPermissions';
import { useAccount } from '../../hooks/useAccount';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useAddress } from '../../hooks/useGeodata';
import { useNow } from '../../hooks/useNow';
import { formatDistance } from '../../utils/distance';
import {
  formatTimePhrase,
  getDurationError,
  getPlannedEndTime,
  getStartTime,
} from '../../utils/stays';
import PayByPhoneSwitch from '../payments/PayByPhoneSwitch';
import { usePayByPhoneChoice } from '../payments/usePayByPhoneChoice';
import CarChoiceField from './CarChoiceField';
import DurationField from './DurationField';
import PinPlacement from './PinPlacement';
import PinPreview from './PinPreview';
import StayNoteRow from './StayNoteRow';
import { useCarChoice } from './useCarChoice';
import { useStayCommands } from './useStayCommands';
import { useStayPin } from './useStayPin';

const DEFAULT_DURATION = { minutes: 60 };

export default function ParkHereScreen({ navigation, route }) {
  const { t } = useTranslation();
  const clock = useServerClock();
  const showToast = useToast();
  const { startStay } = useStayCommands();
  const { requestNotifications } = useReminderPermissions();

  // The id exists before the stay does, so that the draft can have a note.
  const [stayId] = useState(() => randomUUID());
  const [duration, setDuration] = useState(DEFAULT_DURATION);
  const [shared, setShared] = useState(true);
  const carChoice = useCarChoice();
  const pin = useStayPin(route.params?.position);
  const { position } = pin;
  const address = useAddress(position);
  const payByPhone = usePayByPhoneChoice(pin);

  usePreventRemove(pin.isAdjusting, pin.cancelAdjusting);
  useDiscardConfirmation(carChoice.hasUnsavedCar && !pin.isAdjusting);

  async function handlePark() {
    const carId = await carChoice
      .resolveCarId()
      .catch(() => showToast({ message: t('stays.errors.notSaved'), tone: 'danger' }));
    if (!carId) {
      return;
    }
    const now = clock.getNow();
    const startTime = getStartTime(duration, now);
    const plannedEndTime = getPlannedEndTime(duration, now);
    const error = getDurationError(now, plannedEndTime);
    if (error) {
      showToast({ message: t(`stays.errors.${error}`), tone: 'danger' });
      return;
    }
    const stay = { id: stayId, carId, position, address, startTime, plannedEndTime, shared };
    if (await startStay(stay)) {
      navigation.replace('ActiveStay', { stayId });
      payByPhone.continueToPayment(stayId);
      await requestNotifications();
    }
  }

  if (pin.isPlacing) {
    return <PinPlacement pin={pin} />;
  }
  return (
    <MapPanelScreen
      map={<PinPreview position={position} />}
      mapAction={
        <FloatingPill
          icon="move"
          label={position ? t('stays.pin.adjust') : t('stays.pin.place')}
          onPress={pin.startAdjusting}
        />
      }
      footer={
        <ParkButton
          duration={duration}
          isReady={Boolean(position) && !carChoice.isLoading}
          onPress={handlePark}
        />
      }
    >
      <PinHeading pin={pin} address={address} />
      <RestrictedZoneWarning position={position} />
      <CarChoiceField choice={carChoice} draftStayId={stayId} />
      <DurationField duration={duration} onChange={setDuration} />
      <ListGroup>
        <ShareSwitch value={shared} onValueChange={setShared} />
        <PayByPhoneSwitch choice={payByPhone} duration={duration} />
        <StayNoteRow stayId={stayId} />
      </ListGroup>
    </MapPanelScreen>
  );
}

function PinHeading({ pin, address }) {
  const { t } = useTranslation();
  const source = pin.isFromFix
    ? t('stays.park.accuracy', { distance: formatDistance(pin.fix.accuracyMeters) })
    : t('stays.park.atPin');
  return (
    <View>
      <Text variant="title" role="heading">
        {pin.position ? (address.street ?? t('stays.park.title')) : t('stays.park.locating')}
      </Text>
      <Text variant="caption">
        {pin.position
          ? [address.city, source].filter(Boolean).join(' · ')
          : t('stays.park.locatingHint')}
      </Text>
    </View>
  );
}

function ShareSwitch(switchProps) {
  const { t } = useTranslation();
  const { shareCreditsToday, shareCreditDailyLimit } = useAccount();
  const isLimitReached = shareCreditsToday >= shareCreditDailyLimit;
  return (
    <SwitchRow
      icon="people-outline"
      title={t('stays.park.share')}
      subtitle={isLimitReached ? t('stays.park.shareHintAtLimit') : t('stays.park.shareHint')}
      {...switchProps}
    />
  );
}

function ParkButton({ duration, isReady, onPress }) {
  const { t } = useTranslation();
  const now = useNow();
  const endTime = getPlannedEndTime(duration, now);
  return (
    <Button
      title={t('stays.park.submit', { until: formatTimePhrase('until', endTime, now) })}
      disabled={!isReady || getDurationError(now, endTime) !== null}
      onPress={onPress}
    />
  );
}
