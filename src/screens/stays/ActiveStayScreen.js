import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton, ListGroup, StackScreen } from '../../components';
import { useStay } from '../../hooks/useStays';
import { getStayPosition } from '../../utils/stays';
import { StayPaymentWarnings } from '../payments/PaymentWarnings';
import StayPaymentRow from '../payments/StayPaymentRow';
import ClosedStay from './ClosedStay';
import CountdownRing from './CountdownRing';
import ExtensionChips from './ExtensionChips';
import StayBanners from './StayBanners';
import StayNoteRow from './StayNoteRow';
import { CarRow, LocationRow, SharingRow } from './StayRows';
import { useStayCommands } from './useStayCommands';

export default function ActiveStayScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { leaveStay, deleteStay } = useStayCommands();
  const currentStay = useStay(route.params.stayId);
  // A stay that the driver is closing remains on screen during the transition back.
  const [closingStay, setClosingStay] = useState(null);
  const stay = closingStay ?? currentStay;

  if (!stay || stay.endedAt) {
    return <ClosedStay />;
  }

  async function closeStay(runCommand) {
    setClosingStay(stay);
    if (await runCommand(stay)) {
      navigation.popToTop();
    } else {
      setClosingStay(null);
    }
  }

  const openNavigation = () => navigation.navigate('NavigateToCar', { stayId: stay.id });

  return (
    <StackScreen
      title={t('stays.active.title')}
      action={
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="textSecondary"
          label={t('stays.delete.action')}
          onPress={() => closeStay(deleteStay)}
        />
      }
      footer={
        <>
          {getStayPosition(stay) && (
            <Button
              title={t('stays.navigate.action')}
              variant="outline"
              icon="walk"
              onPress={openNavigation}
            />
          )}
          <Button title={t('stays.leave')} onPress={() => closeStay(leaveStay)} />
        </>
      }
    >
      <StayPaymentWarnings stay={stay} />
      <StayBanners stay={stay} />
      <CountdownRing stay={stay} />
      <ExtensionChips stay={stay} />
      <ListGroup>
        <LocationRow stay={stay} onPress={openNavigation} />
        <CarRow stay={stay} />
        <StayPaymentRow stay={stay} />
        <SharingRow stay={stay} />
        <StayNoteRow stayId={stay.id} />
      </ListGroup>
    </StackScreen>
  );
}
