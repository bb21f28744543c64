const OFFSET_TOLERANCE_MS = 1000;

/**
 * The server's time, as the phone's clock plus the last known offset. Times are epoch milliseconds.
 *
 * @typedef {ReturnType<typeof createServerClock>} ServerClock
 */
export function createServerClock(initialOffsetMs = 0) {
  let offsetMs = initialOffsetMs;
  const listeners = new Set();

  return {
    getNow: () => Date.now() + offsetMs,

    getOffsetMs: () => offsetMs,

    /** Updates the offset from a response that has just arrived. `sentAt` is the phone's time. */
    synchronize({ serverTime, sentAt }) {
      const halfRoundTripMs = (Date.now() - sentAt) / 2;
      const measuredOffsetMs = Math.round(serverTime - sentAt - halfRoundTripMs);
      // A difference that latency explains is ignored, or each response would move the reminders.
      const maxErrorMs = Math.abs(halfRoundTripMs) + OFFSET_TOLERANCE_MS;
      if (Math.abs(measuredOffsetMs - offsetMs) > maxErrorMs) {
        offsetMs = measuredOffsetMs;
        listeners.forEach((listener) => listener());
      }
    },

    /** Calls `listener` when the offset changes. Returns an unsubscribe function. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
