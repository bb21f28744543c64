import { useEffect, useState } from 'react';

import { useDevice } from '../../../src/context/DeviceContext';
import Overlay from './Overlay';

export default function UserPosition() {
  const { location } = useDevice();
  const [fix, setFix] = useState(null);

  useEffect(() => location.watchFix(setFix), [location]);

  return (
    fix && (
      <Overlay position={fix} zIndex={-1}>
        <div className="map-user-position" />
      </Overlay>
    )
  );
}
