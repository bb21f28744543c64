import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { formatClockTime } from '../../utils/time';

const ICON_BY_REASON = {
  share: 'people-outline',
  taken_bonus: 'hand-left-outline',
  invite: 'person-add-outline',
  redeem: 'ticket-outline',
  refund: 'arrow-undo-outline',
  admin: 'sparkles-outline',
};

function formatSignedAmount(amount) {
  return amount > 0 ? `+${amount}` : `−${-amount}`;
}

export default function CreditEntryRow({ entry }) {
  const { t } = useTranslation();
  const { amount, reason, description, createdAt } = entry;
  const reasonText = t(`wallet.reasons.${reason}`);
  const time = formatClockTime(createdAt);

  return (
    <ListRow
      accessible
      icon={ICON_BY_REASON[reason]}
      title={description || reasonText}
      subtitle={description ? `${time} · ${reasonText}` : time}
      value={formatSignedAmount(amount)}
      valueColor={amount > 0 ? 'success' : 'text'}
    />
  );
}
