import { useTranslation } from 'react-i18next';

import { useToast } from '../../context/ToastContext';
import { useAccount } from '../../hooks/useAccount';
import { useRedemptionSync } from '../../hooks/useRedemptions';
import { useSocketEvent } from '../../hooks/useSocket';

/** Announces earned credits and keeps redemptions current on every screen. Render it once. */
export default function CreditSupervisor() {
  const { t } = useTranslation();
  const showToast = useToast();
  const { shareCreditDailyLimit } = useAccount();
  useRedemptionSync();

  useSocketEvent('credits_changed', ({ entry, shareCreditsToday }) => {
    if (entry.amount <= 0) {
      return;
    }
    const isLastOfDay = entry.reason === 'share' && shareCreditsToday >= shareCreditDailyLimit;
    const reason = t(isLastOfDay ? 'wallet.lastShareCredit' : `wallet.reasons.${entry.reason}`);
    const credits = t('common.credits', { count: entry.amount });
    showToast({ message: `+${credits} · ${reason}`, icon: 'sparkles' });
  });

  return null;
}
