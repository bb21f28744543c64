import { useTranslation } from 'react-i18next';

import { useNow } from '../hooks/useNow';
import { getCountdownColor } from '../utils/stays';
import { formatCountdown, formatDuration, getMinutesUntil } from '../utils/time';
import Digits from './Digits';

/** The time left until `plannedEndAt`, counting up in red once it has passed. */
export default function StayCountdown({ plannedEndAt, fontSize = 28 }) {
  const now = useNow();
  return <CountdownDigits plannedEndAt={plannedEndAt} now={now} fontSize={fontSize} />;
}

export function CountdownDigits({ plannedEndAt, now, fontSize }) {
  const { t } = useTranslation();
  const remainingMs = Date.parse(plannedEndAt) - now;
  return (
    <Digits
      role="timer"
      aria-label={formatRemainingTime(plannedEndAt, now, t)}
      size={fontSize}
      color={getCountdownColor(remainingMs)}
    >
      {`${remainingMs <= 0 ? '+' : ''}${formatCountdown(remainingMs)}`}
    </Digits>
  );
}

/** "42 min left" or "5 min over" */
export function formatRemainingTime(plannedEndAt, now, t) {
  const minutes = getMinutesUntil(plannedEndAt, now);
  return minutes > 0
    ? t('stays.timeLeft', { duration: formatDuration(minutes) })
    : t('stays.timeOver', { duration: formatDuration(Math.max(1, -minutes)) });
}
