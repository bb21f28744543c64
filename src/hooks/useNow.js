import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useServerClock } from '../context/ApiContext';

/**
 * The server's current time in epoch milliseconds. It re-renders the caller every `intervalMs`, so
 * call it in the smallest component that shows the time. No timer runs in the background.
 */
export function useNow(intervalMs = 1000) {
  const clock = useServerClock();
  const [now, setNow] = useState(clock.getNow);

  useEffect(() => {
    let timer;
    const updateNow = () => setNow(clock.getNow());
    function restartTimer() {
      clearInterval(timer);
      if (focusManager.isFocused()) {
        timer = setInterval(updateNow, intervalMs);
      }
    }

    restartTimer();
    const unsubscribeFromClock = clock.subscribe(updateNow);
    const unsubscribeFromFocus = focusManager.subscribe(() => {
      updateNow();
      restartTimer();
    });
    return () => {
      clearInterval(timer);
      unsubscribeFromClock();
      unsubscribeFromFocus();
    };
  }, [clock, intervalMs]);

  return now;
}
