import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components';
import { useNow } from '../../hooks/useNow';
import { formatCardLabel, formatExpiry, isCardExpired } from '../../utils/cards';
import { HOUR_MS } from '../../utils/time';

export default function CardRow({ card, ...rowProps }) {
  const { t } = useTranslation();
  const isExpired = isCardExpired(card, useNow(HOUR_MS));
  return (
    <ListRow
      icon="card-outline"
      tone={isExpired ? 'danger' : 'primary'}
      title={formatCardLabel(card.brand, card.lastFour)}
      subtitle={t(isExpired ? 'payments.cards.expired' : 'payments.cards.expires', {
        date: formatExpiry(card),
      })}
      {...rowProps}
    />
  );
}
