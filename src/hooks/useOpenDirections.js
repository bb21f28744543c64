import { useTranslation } from 'react-i18next';

import { useToast } from '../context/ToastContext';
import { openDirections } from '../utils/directions';

/** Returns `openDirections`, with a toast when the phone has no app for the link. */
export function useOpenDirections() {
  const { t } = useTranslation();
  const showToast = useToast();
  return (position, travelMode) =>
    openDirections(position, travelMode).catch(() =>
      showToast({ message: t('map.directionsFailed'), tone: 'danger' }),
    );
}
