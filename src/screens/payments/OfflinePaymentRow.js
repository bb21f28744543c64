import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';

/** Offline, the phone cannot know whether the position is in a payment zone. */
export default function OfflinePaymentRow() {
  const { t } = useTranslation();
  return (
    <ListRow
      icon="card-outline"
      tone="neutral"
      title={t('payments.title')}
      subtitle={t('payments.offer.offline')}
    />
  );
}
