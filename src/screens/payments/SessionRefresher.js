import { useEffect, useEffectEvent, useRef } from 'react';

import { useNow } from '../../hooks/useNow';
import { isSessionRunning } from '../../utils/payments';
import { MINUTE_MS } from '../../utils/time';

// The server's clock must pass the minute before the request arrives.
const CLOCK_MARGIN_MS = 500;

/**
 * Calls `onStale` when a running session completes a minute or reaches `paidUntil`. It is a
 * component, so that its tick re-renders nothing else.
 */
export default function SessionRefresher({ session, onStale }) {
  const now = useNow();
  const minute = isSessionRunning(session, now)
    ? Math.max(0, Math.floor((now - CLOCK_MARGIN_MS - Date.parse(session.startedAt)) / MINUTE_MS))
    : null;
  const lastMinute = useRef(minute);
  const reportStale = useEffectEvent(onStale);

  useEffect(() => {
    if (minute !== lastMinute.current) {
      lastMinute.current = minute;
      reportStale();
    }
  }, [minute]);

  return null;
}
