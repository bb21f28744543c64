import { useTranslation } from 'react-i18next';

import { EmptyState, QueryPlaceholder, StackScreen } from '../../components';
import { useCards } from '../../hooks/useCards';
import { usePaymentZones } from '../../hooks/usePaymentZones';
import { useStay } from '../../hooks/useStays';
import { getStayPosition } from '../../utils/stays';
import ConfirmPaymentForm from './ConfirmPaymentForm';

// A stay does not record its accuracy, so a later start assumes that of a typical street fix.
const DEFAULT_ACCURACY_METERS = 20;

export default function ConfirmPaymentScreen({ navigation, route }) {
  const { stayId, accuracyMeters = DEFAULT_ACCURACY_METERS } = route.params;
  const { t } = useTranslation();
  const stay = useStay(stayId);
  const position = stay?.car && !stay.endedAt ? getStayPosition(stay) : null;
  const zones = usePaymentZones(position, accuracyMeters);
  const cards = useCards();

  if (position && zones.data?.length > 0 && cards.data) {
    return <ConfirmPaymentForm stay={stay} zones={zones.data} cards={cards.data} />;
  }
  return (
    <StackScreen title={t('payments.title')}>
      {!position || zones.data?.length === 0 ? (
        <EmptyState
          icon="card-outline"
          title={t(position ? 'payments.confirm.unavailableTitle' : 'stays.ended.title')}
          message={t(position ? 'payments.confirm.unavailable' : 'payments.confirm.ended')}
          actionLabel={t('common.close')}
          onAction={navigation.goBack}
        />
      ) : (
        <QueryPlaceholder
          error={zones.error ?? cards.error}
          offlineMessage={t('payments.needsConnection')}
          onRetry={() => Promise.all([zones.refetch(), cards.refetch()])}
        />
      )}
    </StackScreen>
  );
}
