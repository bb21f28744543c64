/** How often a view checks whether a session has passed `paidUntil`, which happens offline too. */
export const STATUS_INTERVAL_MS = 5000;

export const STATUS_STYLES = {
  running: { tone: 'success', icon: 'radio-button-on' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  failed: { tone: 'danger', icon: 'alert-circle-outline' },
  paid: { tone: 'success', icon: 'checkmark' },
  free: { tone: 'success', icon: 'checkmark' },
};
