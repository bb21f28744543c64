import { useTranslation } from 'react-i18next';

import { ProgressRing, Text } from '../../components';
import { CountdownDigits } from '../../components/StayCountdown';
import { useNow } from '../../hooks/useNow';
import { useWindowLayout } from '../../hooks/useWindowLayout';
import { formatTimePhrase, getCountdownColor } from '../../utils/stays';
import { HOUR_MS } from '../../utils/time';

const REGULAR_SIZE = 208;
const COMPACT_SIZE = 176;

export default function CountdownRing({ stay }) {
  const { t } = useTranslation();
  const startTime = Date.parse(stay.startAt);
  const endTime = Date.parse(stay.plannedEndAt);
  const now = useNow();
  const remainingMs = endTime - now;
  const isExpired = remainingMs <= 0;
  const size = useWindowLayout().isShort ? COMPACT_SIZE : REGULAR_SIZE;
  const showsHours = Math.abs(remainingMs) > HOUR_MS;

  return (
    <ProgressRing
      size={size}
      progress={isExpired ? 1 : remainingMs / (endTime - startTime)}
      color={getCountdownColor(remainingMs)}
    >
      <CountdownDigits
        plannedEndAt={stay.plannedEndAt}
        now={now}
        fontSize={size * (showsHours ? 0.19 : 0.26)}
      />
      <Text variant="caption" align="center" maxFontSizeMultiplier={1.3}>
        {isExpired
          ? t('stays.active.expired', { at: formatTimePhrase('at', endTime, now) })
          : t('stays.active.remaining', { until: formatTimePhrase('until', endTime, now) })}
      </Text>
    </ProgressRing>
  );
}
