import { useState } from 'react';

import { useFreshFix } from '../../hooks/useFix';

/**
 * The position of a new stay: the one placed by the driver, else `presetPosition`, else a reliable
 * fix. It is null while the phone is locating and until an unreliable fix has been confirmed.
 */
export function useStayPin(presetPosition) {
  const { fix, needsConfirmation } = useFreshFix();
  const [placedPosition, setPlacedPosition] = useState(null);
  const [isAdjusting, setIsAdjusting] = useState(false);
  const position = placedPosition ?? presetPosition ?? (needsConfirmation ? null : fix);

  return {
    position,
    fix,
    isFromFix: position !== null && position === fix,
    isPlacing: isAdjusting || (needsConfirmation && !position),
    isAdjusting,
    startAdjusting: () => setIsAdjusting(true),
    cancelAdjusting: () => setIsAdjusting(false),

    placePin(center) {
      setPlacedPosition(center);
      setIsAdjusting(false);
    },
  };
}
