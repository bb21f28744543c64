import { useTranslation } from 'react-i18next';

import FloatingPill from './FloatingPill';
import StatusPill from './StatusPill';

/** An amount of credits: raised for a header's balance, or `compact` for a price. */
export default function CreditPill({ amount, onPress, compact = false }) {
  const { t } = useTranslation();
  const accessibleName = t('common.credits', { count: amount });
  return compact ? (
    <StatusPill accessible aria-label={accessibleName} icon="sparkles" label={amount} />
  ) : (
    <FloatingPill
      accessibilityLabel={accessibleName}
      icon="sparkles"
      label={amount}
      onPress={onPress}
    />
  );
}
